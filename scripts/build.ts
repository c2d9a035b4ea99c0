import { writeLicences } from './licences';
import { runExpo, runTool } from './run';

await Promise.all([
  runExpo(['export', '--platform', 'web', '--output-dir', 'dist/app'], { WEB_BASE_PATH: '/app' }),
  runTool('vite', ['build', 'website', '--configLoader', 'runner'], { NODE_ENV: 'production' }),
]);
// Last, because building the website empties its folder.
await writeLicences();
