import { fileURLToPath } from 'node:url';
import { runCommand } from './commands/runCommand';
import { describeDatabase } from './database/openDatabase';
import { readSettings } from './settings';
import { startServer } from './startServer';

const publicDir = fileURLToPath(new URL('../../dist', import.meta.url));

await runCommand(async () => {
  const settings = readSettings();
  const server = await startServer({ ...settings, publicDir }).catch(
    (error: NodeJS.ErrnoException) => {
      throw error.code === 'EADDRINUSE'
        ? new Error(`Port ${settings.port} is in use. Set PORT to another one.`)
        : error;
    },
  );
  for (const signal of ['SIGINT', 'SIGTERM']) process.once(signal, () => void server.close());

  const { origin } = new URL(settings.publicUrl ?? server.url);
  console.log(
    `Listening on ${server.url}\n  App      ${origin}/app\n  Website  ${origin}/\n  Data     ${describeDatabase(settings)}`,
  );
});
