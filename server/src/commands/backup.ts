import { parseArgs } from 'node:util';
import { backUp } from '../backup/backUp';
import { describeContents } from '../backup/copyTables';
import { readSettings } from '../settings';
import { runCommand } from './runCommand';

await runCommand(async () => {
  const [file, ...rest] = parseArgs({ allowPositionals: true }).positionals;
  if (!file || rest.length > 0) throw new Error('Usage: backup FILE');
  console.log(`Wrote ${file} (${describeContents(await backUp(readSettings(), file))}).`);
});
