import { writeLicences } from './licences';
import { runExpo, runTool } from './run';

await Promise.all([
  runExpo(['export', '--platform', 'web', '--output-dir', 'dist/app'], { WEB_BASE_PATH: '/app' }),
  runTool('vite', ['build', 'website'], {
    NODE_ENV: 'production',
    VITE_CONFIG_NATIVE_IGNORE_WARNING: 'true',
  }),
]);
// Last, because building the website empties its folder.
await writeLicences();
