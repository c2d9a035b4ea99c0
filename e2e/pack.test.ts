// @module-tag long
import { execFileSync, spawn } from 'node:child_process';
import { mkdirSync, readFileSync, symlinkSync, writeFileSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { expect, it, onTestFinished } from 'vitest';
import { ROOT, runTool } from '../scripts/run';
import { awaitListening } from '../server/src/test/processes';
import { newLearner, storageForTest } from '../server/src/test/runServer';

it('packs an archive whose server and commands run outside the checkout', async () => {
  const { dataDir: folder } = await storageForTest('sqlite');
  await runTool('tsx', ['scripts/pack.ts', join(folder, 'release.tgz')], { SKIP_BUILD: '1' });
  execFileSync('tar', ['-xzf', 'release.tgz', '--strip-components=1'], { cwd: folder });

  // In place of `npm install`, which needs a network: only the declared packages are within reach.
  const { dependencies, scripts } = JSON.parse(readFileSync(join(folder, 'package.json'), 'utf8'));
  for (const name of Object.keys(dependencies)) {
    const link = join(folder, 'node_modules', name);
    mkdirSync(dirname(link), { recursive: true });
    symlinkSync(join(ROOT, 'node_modules', name), link, 'junction');
  }
  // Started from another folder, as a service manager does, with a stranger's settings in it.
  const { dataDir: elsewhere } = await storageForTest('sqlite');
  writeFileSync(join(elsewhere, '.env'), 'DATA_DIR=wrong');
  writeFileSync(join(folder, '.env'), '\uFEFFDATA_DIR=logbooks\r\n  \r\nPORT=0\r\n');
  const options = { cwd: elsewhere, env: { PATH: process.env.PATH } };
  const programOf = (script: string) => join(folder, scripts[script].split(' ').at(-1));
  const run = (script: string, ...args: string[]) =>
    String(execFileSync(process.execPath, [programOf(script), ...args], options));

  const server = await awaitListening(spawn(process.execPath, [programOf('start')], options));
  onTestFinished(async () => void (await server.stop('SIGKILL')));
  expect(server.output).toContain(
    `Created a new, empty database: ${join(folder, 'logbooks', 'logbook.sqlite')}`,
  );
  await (await newLearner(server.url)).upload('drive', 10);
  for (const path of ['/', '/app']) {
    const script = /<script[^>]* src="(.*?)"/.exec(
      await (await fetch(server.url + path)).text(),
    )?.[1];
    expect((await fetch(server.url + script)).headers.get('Content-Type'), path).toContain(
      'javascript',
    );
  }
  expect(run('routes', 'import', join(folder, 'docs/examples/exam-route.json'))).toContain(
    'Imported 1',
  );
  expect(() => run('recovery-code', 'nobody@example.org')).toThrow('no account');
  expect(run('backup', 'backup.sqlite')).toContain('accounts: 1, trips: 1, exam routes: 1');
  expect(await server.stop('SIGTERM')).toBe(0);
  expect(run('restore', 'backup.sqlite', '--replace')).toContain(
    'accounts: 1, trips: 1, exam routes: 1',
  );

  const underNpm = await awaitListening(spawn('npm', ['start'], { ...options, cwd: folder }));
  expect(underNpm.output).not.toContain('Created');
  await underNpm.stop('SIGTERM');
  await expect(fetch(`${underNpm.url}/health`)).rejects.toThrow();
});
