import { MAX_PRINTOUT_ROWS, printoutSchema, type Printout } from '@logbook/core/model/printout';
import { rowsToHandIn, type ProtocolEntries } from '@logbook/core/protocol/entries';
import { nextSequence } from '@logbook/core/protocol/handedIn';
import { z } from 'zod';
import { localValue } from '../database/localValues';
import type { Logbook } from '../logbook/Logbook';

const createdPdfSchema = printoutSchema
  .omit({ id: true, updatedAt: true })
  .extend({ rows: z.array(printoutSchema.shape.rows.element) });
export type CreatedPdf = z.infer<typeof createdPdfSchema>;

/** Kept because the paper is handed in days later, when the logbook has moved on. */
const latestPdf = localValue('latestPdf', createdPdfSchema);

/** What handing in a PDF of `content` would record, after the printouts that it was made from. */
export const createdPdf = (
  { entries, totalKm }: ProtocolEntries,
  printouts: readonly Printout[],
  printedOn: string,
): CreatedPdf => ({
  sequence: nextSequence(printouts),
  follows: printouts.map(({ id }) => id),
  printedOn,
  totalKm,
  rows: rowsToHandIn(entries),
});

/** The latest PDF of this phone, until it or a later one is marked as handed in. */
export async function readUnmarkedPdf(logbook: Logbook): Promise<CreatedPdf | null> {
  const pdf = await latestPdf.read(logbook.database, logbook.accountId);
  return pdf && pdf.sequence >= nextSequence(await logbook.list('printout')) ? pdf : null;
}

/** A PDF that tells the school nothing new leaves the one before it to be marked. */
export async function rememberPdf(logbook: Logbook, pdf: CreatedPdf): Promise<void> {
  if (pdf.rows.length > 0)
    await logbook.edit((_, sql) => latestPdf.write(sql, logbook.accountId, pdf));
}

export const handIn = (logbook: Logbook, pdf: CreatedPdf, newId: () => string): Promise<void> =>
  logbook.edit(async (save) => {
    for (let first = 0; first < pdf.rows.length; first += MAX_PRINTOUT_ROWS) {
      const rows = pdf.rows.slice(first, first + MAX_PRINTOUT_ROWS);
      await save('printout', { ...pdf, id: newId(), rows });
    }
  });

/** It can be marked again afterwards, also on a phone that did not create it. */
export async function takeBack(logbook: Logbook, printout: Printout): Promise<void> {
  await rememberPdf(logbook, createdPdfSchema.parse(printout));
  await logbook.delete('printout', printout.id);
}
