import { MAX_PRINTOUT_ROWS, printoutSchema, type Printout } from '@logbook/core/model/printout';
import { z } from 'zod';
import { localValue } from '../database/localValues';
import type { Logbook } from '../logbook/Logbook';

const createdPdfSchema = printoutSchema
  .omit({ id: true, updatedAt: true })
  .extend({ rows: z.array(printoutSchema.shape.rows.element) });
export type CreatedPdf = z.infer<typeof createdPdfSchema>;

/** Kept because the paper is handed in days later, when the logbook has moved on. */
const latestPdf = localValue('latestPdf', createdPdfSchema);

export const readLatestPdf = async ({ database, accountId }: Logbook) =>
  (await latestPdf.read(database, accountId)) ?? null;

export const rememberPdf = (logbook: Logbook, pdf: CreatedPdf): Promise<void> =>
  logbook.edit((_, sql) => latestPdf.write(sql, logbook.accountId, pdf));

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
