import { parseArgs } from 'node:util';
import { describeContents } from '../backup/copyTables';
import { restore } from '../backup/restore';
import { readSettings } from '../settings';
import { runCommand } from './runCommand';

await runCommand(async () => {
  const { positionals, values } = parseArgs({ allowPositionals: true, options: { replace: { type: 'boolean' } } });
  const [file, ...rest] = positionals;
  if (!file || rest.length > 0) throw new Error('Usage: restore FILE [--replace]');
  console.log(`Restored ${file} (${describeContents(await restore(readSettings(), file, values))}).`);
});
