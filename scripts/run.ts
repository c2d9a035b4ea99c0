import { spawn } from 'node:child_process';
import { createRequire } from 'node:module';
import { dirname, join } from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('..', import.meta.url));

const require = createRequire(import.meta.url);

/** Runs an installed package's command with this Node, and rejects if it fails. */
export function runTool(
  name: string,
  args: string[],
  env: Record<string, string> = {},
): Promise<void> {
  const manifest = require.resolve(`${name}/package.json`);
  const { bin } = require(manifest) as { bin: string | Record<string, string> };
  const script = join(dirname(manifest), typeof bin === 'string' ? bin : (bin[name] ?? ''));
  return new Promise((resolve, reject) => {
    spawn(process.execPath, [script, ...args], {
      cwd: ROOT,
      stdio: 'inherit',
      env: { ...process.env, ...env },
    })
      .on('error', reject)
      .on('exit', (code) =>
        code === 0 ? resolve() : reject(new Error(`${name} ${args.join(' ')} failed`)),
      );
  });
}

export const runExpo = (args: string[], env: Record<string, string> = {}): Promise<void> =>
  runTool('expo', args, {
    EXPO_OFFLINE: '1',
    EXPO_NO_TELEMETRY: '1',
    NODE_ENV: 'production',
    ...env,
  });
