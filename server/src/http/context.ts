import type { HttpBindings } from '@hono/node-server';
import type { Accounts } from '../auth/Accounts';
import type { SignedIn } from '../auth/Sessions';
import type { Db } from '../database/tables';
import type { Limits } from '../limits';

/** What the routes of one server share. */
export interface Services {
  db: Db;
  accounts: Accounts;
  limits: Limits;
}

export interface Open {
  Bindings: HttpBindings;
  Variables: {
    /** The origin under which people reach this server. */
    origin: string;
    /** The caller's network address, behind any trusted proxies. */
    address: string;
  };
}

export interface Guarded extends Open {
  Variables: Open['Variables'] & { session: SignedIn; userId: string };
}
