import { spawn, type ChildProcess } from 'node:child_process';
import { once } from 'node:events';
import { createRequire } from 'node:module';
import { text } from 'node:stream/consumers';
import { fileURLToPath, pathToFileURL } from 'node:url';
import type { DatabaseSettings } from '../database/openDatabase';

const TSX = pathToFileURL(createRequire(import.meta.url).resolve('tsx')).href;

/** One process, so that a signal reaches the program itself. Empty settings hide a `.env`'s. */
export function launch(
  script: string,
  args: string[],
  { dataDir, databaseUrl = '' }: DatabaseSettings,
  environment: NodeJS.ProcessEnv = {},
) {
  const env = {
    ...process.env,
    PORT: '0',
    HOST: '',
    PUBLIC_URL: '',
    SIGN_UP_CODE: '',
    DATA_DIR: dataDir,
    DATABASE_URL: databaseUrl,
    ...environment,
  };
  return spawn(
    process.execPath,
    ['--import', TSX, fileURLToPath(new URL(`../${script}`, import.meta.url)), ...args],
    { env },
  );
}

export async function runCommandLine(name: string, args: string[], settings: DatabaseSettings) {
  const child = launch(`commands/${name}.ts`, args, settings);
  const [stdout, stderr, [exitCode]] = await Promise.all([
    text(child.stdout),
    text(child.stderr),
    once(child, 'exit'),
  ]);
  return { stdout, stderr, exitCode };
}

interface ServerProcess {
  url: string;
  /** All that it printed up to its address. */
  output: string;
  /** Resolves with the exit code, which is null after a kill. */
  stop(signal: NodeJS.Signals): Promise<number | null>;
}

/** Waits for a starting server to print its address. */
export async function awaitListening(child: ChildProcess): Promise<ServerProcess> {
  const exit = once(child, 'exit').then(([code]) => code as number | null);
  child.stderr?.pipe(process.stderr, { end: false });
  let output = '';
  const url = await new Promise<string>((resolve, reject) => {
    child.stdout?.on('data', (data) => {
      output += String(data);
      const address = /Listening on (\S+)/.exec(output)?.[1];
      if (address) resolve(address);
    });
    void exit.then((code) => reject(new Error(`The server ended with ${code} before it listened`)));
  });
  return {
    url,
    output,
    stop(signal) {
      child.kill(signal);
      return exit;
    },
  };
}

export const spawnServer = (settings: DatabaseSettings): Promise<ServerProcess> =>
  awaitListening(launch('main.ts', [], settings));
