import { parseArgs } from 'node:util';
import { withDatabase } from '../database/openDatabase';
import { allExamRoutes, describeRoute, readRouteFile, removeExamRoute } from '../examRoutes/manage';
import { upsertExamRoutes } from '../examRoutes/store';
import { announceDatabase } from './announceDatabase';
import { runCommand } from './runCommand';

const USAGE = `Usage:
  bun run routes import FILE [--region NAME] [--name NAME] [--reported COUNT]
  bun run routes list
  bun run routes remove ID

FILE is JSON or GPX. The options fill in what its routes lack, so a GPX file needs --region.`;

async function importFile(
  path: string,
  { region, name, reported }: Partial<Record<'region' | 'name' | 'reported', string>>,
): Promise<void> {
  if (reported !== undefined && !/^\d+$/.test(reported))
    throw new Error('--reported takes a whole number.');
  const routes = await readRouteFile(path, {
    regionName: region,
    name,
    reportedCount: Number(reported ?? 0),
  });
  await withDatabase(announceDatabase(), ({ db }) => upsertExamRoutes(db, routes));
  console.log(
    [
      ...routes.map(describeRoute),
      `Imported ${routes.length} ${routes.length === 1 ? 'route' : 'routes'}.`,
    ].join('\n'),
  );
}

await runCommand(async () => {
  const text = { type: 'string' } as const;
  const options = {
    region: text,
    name: text,
    reported: text,
    help: { type: 'boolean', short: 'h' },
  } as const;
  const {
    values,
    positionals: [action, target, ...extra],
  } = parseArgs({ options, allowPositionals: true });
  if (values.help) return console.log(USAGE);
  if (action === 'list' && !target) {
    const routes = await withDatabase({ ...announceDatabase(), mustExist: true }, ({ db }) =>
      allExamRoutes(db),
    );
    return console.log(routes.map(describeRoute).join('\n') || 'No routes.');
  }
  if (!target || extra.length > 0) throw new Error(USAGE);
  if (action === 'import') return importFile(target, values);
  if (action !== 'remove') throw new Error(USAGE);
  await withDatabase({ ...announceDatabase(), mustExist: true }, ({ db }) =>
    removeExamRoute(db, target),
  );
  console.log(`Removed ${target}.`);
});
