import { readdirSync, readFileSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, runExpo } from './run';

const OUTPUT = 'dist/native';
/** Our browser twins, and what only they use. Phones write CSV and GPX, but read neither. */
const BROWSER_ONLY =
  /^\/(app|src|core)\/.*\.web\.tsx?$|^\/core\/traces\/(readTrace|csv|gpx)\.ts$|node_modules\/(react-native-web|react-dom|workbox-window)\//;
const MUST_HOLD = ['/src/services/location/gpsSource.ts', '/src/components/map/GoogleMap.tsx'];

// Hermes's compiler does not run on every machine, and a phone build compiles the bundle itself.
await runExpo([
  'export',
  '--platform',
  'ios',
  '--platform',
  'android',
  '--no-bytecode',
  '--source-maps',
  '--output-dir',
  OUTPUT,
]);

for (const platform of ['ios', 'android']) {
  const folder = join(ROOT, OUTPUT, '_expo/static/js', platform);
  const modules = readdirSync(folder)
    .filter((name) => name.endsWith('.map'))
    .flatMap(
      (name) =>
        (JSON.parse(readFileSync(join(folder, name), 'utf8')) as { sources: string[] }).sources,
    );
  const problems = [
    ...modules
      .filter((path) => BROWSER_ONLY.test(path))
      .map((path) => `holds browser-only ${path}`),
    ...MUST_HOLD.filter((needed) => !modules.includes(needed)).map((path) => `lacks ${path}`),
  ];
  for (const problem of problems) console.error(`The ${platform} bundle ${problem}`);
  if (problems.length > 0) process.exitCode = 1;
  else console.log(`${platform}: ${modules.length} modules, none of them for the browser`);
}
