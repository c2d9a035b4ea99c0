import { runExpo } from './run';

await runExpo(['export', '--platform', 'web', '--output-dir', 'dist/app']);
