import { parseArgs } from 'node:util';
import { backUp } from '../backup/backUp';
import { describeContents } from '../backup/copyTables';
import { announceDatabase } from './announceDatabase';
import { runCommand } from './runCommand';

const USAGE = 'Usage: backup FILE\nWrites the database to a new file. The server may keep running.';

await runCommand(async () => {
  const {
    values,
    positionals: [file, ...rest],
  } = parseArgs({ allowPositionals: true, options: { help: { type: 'boolean' } } });
  if (values.help) return console.log(USAGE);
  if (!file || rest.length > 0) throw new Error(USAGE);
  console.log(`Wrote ${file} (${describeContents(await backUp(announceDatabase(), file))}).`);
});
