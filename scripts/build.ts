import { writeLicences } from './licences';
import { runExpo } from './run';

await runExpo(['export', '--platform', 'web', '--output-dir', 'dist/app']);
// Last, because building the website empties its folder.
await writeLicences();
