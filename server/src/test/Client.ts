import type { SyncRecord } from '@logbook/core/api/records';
import {
  chunkPath,
  pullSchema,
  pushSchema,
  SYNC_FORMAT,
  type Pull,
  type PushResult,
} from '@logbook/core/api/sync';
import { MAX_CHUNK_POINTS, type PackedFix } from '@logbook/core/model/fix';
import type { Trip } from '@logbook/core/model/trip';
import { sampleTrip } from '@logbook/core/test/samples';

export const tripRecord = (changes: Partial<Trip> = {}): SyncRecord => {
  const body = sampleTrip(changes);
  return { kind: 'trip', id: body.id, updatedAt: body.updatedAt, body };
};

export const trackedRecord = (
  id: string,
  pointCount: number,
  changes: Partial<Trip> = {},
): SyncRecord => tripRecord({ id, source: 'tracked', pointCount, ...changes });

export const tombstone = (id: string, updatedAt = 1): SyncRecord => ({
  kind: 'trip',
  id,
  updatedAt,
  body: null,
});

/** Chunk `index` of a winding drive of `pointCount` fixes, with as many digits as a phone gives. */
export function sampleChunk(pointCount: number, index = 0): PackedFix[] {
  const first = index * MAX_CHUNK_POINTS;
  return Array.from({ length: Math.min(MAX_CHUNK_POINTS, pointCount - first) }, (_, offset) => {
    const n = first + offset;
    return [
      1_778_313_600_000 + n * 1000,
      48.4 + n / 9001,
      15.6 + Math.sin(n / 50) / 300,
      4 + (n % 7) / 3,
      13 + Math.cos(n),
    ];
  });
}

/** Calls the API as one session. */
export class Client {
  constructor(
    readonly url: string,
    readonly token: string,
  ) {}

  /** A string is sent as it is, and anything else as JSON. */
  async call(method: string, path: string, body?: unknown) {
    const headers = { Authorization: `Bearer ${this.token}` };
    const response = await fetch(this.url + path, {
      method,
      headers,
      body: typeof body === 'string' ? body : JSON.stringify(body),
    });
    const text = await response.text();
    return {
      status: response.status,
      headers: response.headers,
      body: text ? JSON.parse(text) : undefined,
    };
  }

  /** The answer's body. Rejects unless the call succeeds. */
  async must(method: string, path: string, body?: unknown) {
    const answer = await this.call(method, path, body);
    if (answer.status >= 300)
      throw new Error(
        `${method} ${path} answered ${answer.status}: ${JSON.stringify(answer.body)}`,
      );
    return answer.body;
  }

  async push(...records: unknown[]): Promise<PushResult[]> {
    return pushSchema.parse(await this.must('POST', '/sync', { format: SYNC_FORMAT, records }))
      .results;
  }

  async pull(cursor = ''): Promise<Pull> {
    return pullSchema.parse(await this.must('GET', `/sync?format=${SYNC_FORMAT}&cursor=${cursor}`));
  }

  /** Every page as one. */
  async pullAll(cursor = ''): Promise<Pull> {
    const page = await this.pull(cursor);
    if (!page.more) return page;
    const rest = await this.pullAll(page.cursor);
    return {
      ...rest,
      records: [...page.records, ...rest.records],
      reset: page.reset || rest.reset,
    };
  }

  /** Pushes a tracked trip, then the chunks that the server asks for. */
  async upload(id: string, pointCount: number): Promise<void> {
    const [result] = await this.push(trackedRecord(id, pointCount));
    if (result?.outcome !== 'merged') throw new Error(`Trip ${id} was refused`);
    for (const index of result.missingChunks)
      await this.must('PUT', chunkPath(id, index), { points: sampleChunk(pointCount, index) });
  }
}
