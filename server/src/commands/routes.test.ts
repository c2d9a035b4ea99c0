// @module-tag long
import { spawnSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { routeReportPath } from '@logbook/core/api/routeReports';
import type { ExamRoute } from '@logbook/core/model/examRoute';
import { sampleRoute, waypointsAt } from '@logbook/core/test/routes';
import { afterEach, beforeEach, expect, it } from 'vitest';
import { startServer, type RunningServer } from '../startServer';
import { Client } from '../test/Client';
import { signUp } from '../test/signUp';

const COMMAND = fileURLToPath(new URL('routes.ts', import.meta.url));
const EXAMPLE = fileURLToPath(new URL('../../../docs/examples/exam-route.json', import.meta.url));
const TSX = fileURLToPath(new URL('../../../node_modules/tsx/dist/cli.mjs', import.meta.url));

let folder: string;
let server: RunningServer;
let token: string;

beforeEach(async () => {
  folder = mkdtempSync(join(tmpdir(), 'routes-'));
  server = await startServer({ port: 0, dataDir: folder });
  ({ token } = await signUp(server.url));
});
afterEach(async () => {
  await server.close();
  rmSync(folder, { recursive: true });
});

/** Run from the scratch folder, so that no developer's .env points it at a real database. */
const routes = (...args: string[]) =>
  spawnSync(process.execPath, [TSX, COMMAND, ...args], {
    cwd: folder,
    env: { ...process.env, DATA_DIR: folder, DATABASE_URL: '' },
    encoding: 'utf8',
  });

function fileWith(content: string | Buffer): string {
  writeFileSync(join(folder, 'routes'), content);
  return 'routes';
}

async function served(region = 'Krems an der Donau'): Promise<ExamRoute[]> {
  const response = await fetch(`${server.url}/exam-routes?region=${region}`, {
    headers: { Authorization: `Bearer ${token}` },
  });
  return (await response.json()) as ExamRoute[];
}

it("imports the manual's example into a running server, lists it and removes it", async () => {
  expect(routes('import', EXAMPLE)).toMatchObject({
    status: 0,
    stdout: expect.stringContaining('2.0 km, instructions: 5'),
  });
  expect(await served()).toMatchObject([{ id: 'example', lengthKm: 2 }]);
  expect(routes('list').stdout).toMatch(
    /^Database: .*logbook\.sqlite\nexample .*starts near Krems/,
  );
  expect(routes('remove', 'example').status).toBe(0);
  expect(await served()).toEqual([]);
  expect(routes('remove', 'example')).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('No route has the id example'),
  });
});

it('replaces a GPX route that is imported again', async () => {
  const gpx = (lat: number) =>
    fileWith(
      `\uFEFF<gpx><rte><name>Süd</name><rtept lat="48" lon="15"/><rtept lat="${lat}" lon="15"/></rte></gpx>`,
    );
  routes('import', gpx(48.01), '--region', 'Melk');
  routes('import', gpx(48.02), '--region', 'MELK', '--reported', '7');
  expect(await served('Melk')).toMatchObject([{ name: 'Süd', lengthKm: 2.2, reportedCount: 7 }]);
  expect(routes('import', gpx(48.03), '--region', 'Melk').stdout).toContain('reported: 7');
  expect(await served('Melk')).toMatchObject([{ lengthKm: 3.3, reportedCount: 7 }]);
});

it('lets --region and --reported win over the file, and refuses an option of another action', async () => {
  const file = fileWith(JSON.stringify(sampleRoute()));
  routes('import', file, '--region', 'Melk', '--reported', '9');
  expect(await served('Melk')).toMatchObject([{ regionName: 'Melk', reportedCount: 9 }]);
  expect(routes('list', '--region', 'Melk').stderr).toContain('routes list takes no --region');
});

it('lists waiting reports with their instructions, approves one and rejects the other', async () => {
  const client = new Client(server.url, token);
  const other = waypointsAt([0, 0, 'Past our house'], [0, -900]);
  await client.must('PUT', routeReportPath('a'), { waypoints: sampleRoute().waypoints });
  await client.must('PUT', routeReportPath('b'), { waypoints: other });

  const { stdout } = routes('pending', '--geojson', 'lines.json');
  expect(stdout).toContain('48.41020,15.60360  Past our house');
  expect(JSON.parse(readFileSync(join(folder, 'lines.json'), 'utf8')).features).toHaveLength(2);
  const idOf = (km: string) =>
    new RegExp(`^(\\w+)  ${km} km, starts near Krems`, 'm').exec(stdout)![1]!;

  expect(routes('approve', idOf('3.0'), '--name', 'Ring').stdout).toContain('Approved.');
  expect(routes('reject', idOf('0.9')).status).toBe(0);
  expect(await served()).toMatchObject([{ name: 'Ring', reportedCount: 1 }]);
  expect(routes('approve', idOf('0.9'))).toMatchObject({
    status: 1,
    stderr: expect.stringContaining('No waiting report has the id'),
  });
});

it.each([
  [
    JSON.stringify([sampleRoute(), sampleRoute({ id: 'other', waypoints: [] })]),
    'Route 2, waypoints',
  ],
  [
    JSON.stringify([sampleRoute(), sampleRoute({ name: 'Other' })]),
    'Routes 1 and 2 have the same id',
  ],
  [Buffer.from(JSON.stringify(sampleRoute({ name: 'Süd' })), 'latin1'), 'not in UTF-8'],
])('imports nothing of bad file %#', async (content, cause) => {
  expect(routes('import', fileWith(content))).toMatchObject({
    status: 1,
    stdout: '',
    stderr: expect.stringContaining(cause),
  });
  expect(await served()).toEqual([]);
});

const { EXAM_ROUTES_FILE = '' } = process.env;

it.runIf(EXAM_ROUTES_FILE)(
  'imports EXAM_ROUTES_FILE, and computes the lengths that it states',
  async () => {
    const stated = JSON.parse(readFileSync(EXAM_ROUTES_FILE, 'utf8')) as ExamRoute[];
    expect(routes('import', fileWith(JSON.stringify(stated))).status).toBe(0);
    for (const route of stated) expect(await served(route.regionName)).toContainEqual(route);
  },
);
