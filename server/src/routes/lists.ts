import { randomUUID } from 'node:crypto';
import type { SyncRecord } from '@logbook/core/api/records';
import { MAX_PUSH_RECORDS } from '@logbook/core/api/sync';
import { builtInKind, deadlineSchema } from '@logbook/core/model/deadline';
import { companionSchema } from '@logbook/core/model/profile';
import { Hono, type Context } from 'hono';
import { z } from 'zod';
import { validate } from '../ApiFailure';
import type { Guarded, Services } from '../http/context';
import { readJson } from '../http/input';
import { changeLogbook } from '../logbook/changeLogbook';
import { applyEdit, fieldsSchema, type Fields } from '../logbook/edit';
import { mergeAll } from '../logbook/mergeRecords';
import { listBodies } from '../logbook/records';

const consistentDeadlineSchema = deadlineSchema.refine(
  ({ id, kind }) => kind === (builtInKind(id) ?? 'custom'),
  {
    path: ['id'],
    message: "must be a built-in deadline's kind, and no such kind for a custom one",
  },
);

/** `identify` gives what a member's id and kind are if it leaves them out. */
const LISTS = {
  companion: {
    schema: z.array(companionSchema),
    defaults: { relation: '', active: true },
    identify: () => ({ id: randomUUID() }),
  },
  deadline: {
    schema: z.array(consistentDeadlineSchema),
    defaults: { title: '', dueAt: null, remindAt: [], done: false },
    identify: ({ id, kind }: Fields) => ({
      id: builtInKind(kind) ?? randomUUID(),
      kind: builtInKind(id) ?? 'custom',
    }),
  },
};

const editsSchema = z.array(fieldsSchema).max(MAX_PUSH_RECORDS);

/** Companions and deadlines. `PUT` adds to the list and changes its members, but removes none. */
export function listRoutes({ db, limits }: Services, kind: keyof typeof LISTS): Hono<Guarded> {
  const { schema, defaults, identify } = LISTS[kind];

  async function answerList(c: Context<Guarded>) {
    const { userId } = c.var;
    return c.json((await listBodies(db, userId, kind)).map((body) => ({ ...body, userId })));
  }

  return new Hono<Guarded>().get('/', answerList).put('/', async (c) => {
    const edits = (await readJson(c, editsSchema)).map((given) => ({
      ...identify(given),
      ...given,
    }));
    await changeLogbook(db, c.var.userId, async (logbook) => {
      const held = await listBodies(logbook.trx, logbook.userId, kind);
      const completed = edits.map((given) =>
        applyEdit(
          defaults,
          held.find(({ id }) => id === given.id),
          given,
        ),
      );
      const records = validate(schema, completed).map(
        (body) => ({ kind, id: body.id, updatedAt: body.updatedAt, body }) as SyncRecord,
      );
      await mergeAll(logbook, limits, records);
    });
    return answerList(c);
  });
}
