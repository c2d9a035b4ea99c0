import type { Api } from '../api/client';
import type { Logbook } from '../logbook/Logbook';
import { readOutbox } from './outbox';
import { pull } from './pull';
import { push, type Receipt } from './push';

/** One round of sync. It may fail at any point and be repeated. Two must not run at once for one account. */
export async function syncLogbook(logbook: Logbook, api: Api): Promise<void> {
  await pull(logbook, api);
  const receipts: Receipt[] = [];
  try {
    await push(logbook, api, await readOutbox(logbook.database, logbook.accountId), (receipt) =>
      receipts.push(receipt),
    );
  } finally {
    // Also after a failure, so that one track that keeps failing does not leave every other trip pending.
    if (receipts.length > 0) await pull(logbook, api, receipts);
  }
}
