import type { Api } from '../api/client';
import type { Logbook } from '../logbook/Logbook';
import { pull } from './pull';
import { push } from './push';

/** One round of sync. It may fail at any point and be repeated. Two must not run at once for one account. */
export async function syncLogbook(logbook: Logbook, api: Api): Promise<void> {
  await pull(logbook, api);
  if (await push(logbook, api)) await pull(logbook, api);
}
