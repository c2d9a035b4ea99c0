import { pullSchema, type Pull } from '@logbook/core/api/sync';
import type { Api } from '../api/client';
import { announceChange } from '../logbook/changes';
import type { Logbook } from '../logbook/Logbook';
import { pullCursor } from './cursor';
import { mergeRecords } from './merge';
import { offerEverythingAgain } from './outbox';

/** Brings what changed on the server. All pages are stored together, so that no screen or reminder sees half a logbook's total. */
export async function pull({ database, accountId }: Logbook, api: Api): Promise<void> {
  const since = await pullCursor.read(database, accountId);
  let pages: Pull[] = [];
  let page: Pull | undefined;
  do {
    page = await api.get('/sync', pullSchema, { cursor: page?.cursor ?? since });
    pages = page.reset ? [page] : [...pages, page];
  } while (page.more);

  const { cursor } = page;
  if (cursor === since && pages.every(({ records, reset }) => records.length === 0 && !reset)) return;
  const changed = await database.transaction(async (sql) => {
    let anyChange = since === undefined;
    for (const { records, reset } of pages) {
      if (reset) await offerEverythingAgain(sql, accountId);
      anyChange = (await mergeRecords(sql, accountId, records, { tracksSettled: false })) || reset || anyChange;
    }
    await pullCursor.write(sql, accountId, cursor);
    return anyChange;
  });
  if (changed) announceChange({ accountId, origin: 'server' });
}
