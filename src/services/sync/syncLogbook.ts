import type { Api } from '../api/client';
import type { Logbook } from '../logbook/Logbook';
import { readOutbox } from '../logbook/records';
import { pull } from './pull';
import { push, stopsEveryRequest, type Receipt } from './push';

async function sendPending(logbook: Logbook, api: Api): Promise<void> {
  const outbox = await readOutbox(logbook.database, logbook.accountId);
  const receipts: Receipt[] = [];
  try {
    await push(logbook, api, outbox, (receipt) => receipts.push(receipt));
  } finally {
    // Also after a failure, so that one track that keeps failing leaves no other trip pending.
    if (receipts.length > 0) await pull(logbook, api, receipts);
  }
}

/**
 * One round of sync. It may fail at any point and be repeated. Two must not run at once for one
 * account.
 */
export async function syncLogbook(logbook: Logbook, api: Api): Promise<void> {
  try {
    await pull(logbook, api);
  } catch (failure) {
    // Whatever is wrong with the pull, a drive should not exist on this phone alone.
    if (!stopsEveryRequest(failure)) await sendPending(logbook, api);
    throw failure;
  }
  await sendPending(logbook, api);
  // The last pull may have found a restore, or a review that overtook ours. Otherwise this is idle.
  await sendPending(logbook, api);
}
