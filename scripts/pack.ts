import { execFileSync } from 'node:child_process';
import { cpSync, mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join, resolve } from 'node:path';
import { build } from 'esbuild';
import { ROOT, runTool } from './run';

/** The archive's npm scripts, with the source of each under server/src. */
const PROGRAMS = {
  start: 'main',
  backup: 'commands/backup',
  restore: 'commands/restore',
  'recovery-code': 'commands/recoveryCode',
  routes: 'commands/routes',
};

/**
 * Native code, and a file that is read at run time. Everything else is bundled, in the versions
 * that were tested.
 */
const INSTALLED = ['better-sqlite3', '@fontsource-variable/inter'];

interface Manifest {
  name: string;
  version: string;
  engines?: object;
}
const readManifest = (folder: string) =>
  JSON.parse(readFileSync(join(ROOT, folder, 'package.json'), 'utf8')) as Manifest;

async function assemble(folder: string, { name, version, engines }: Manifest): Promise<void> {
  await build({
    entryPoints: Object.entries(PROGRAMS).map(([out, source]) => ({
      out,
      in: join(ROOT, 'server/src', `${source}.ts`),
    })),
    // As deep as server/src, since the server finds dist/ from its own place.
    outdir: join(folder, 'server/lib'),
    bundle: true,
    splitting: true,
    platform: 'node',
    format: 'esm',
    target: 'node20',
    external: INSTALLED,
    // Bundled CommonJS modules require Node's own.
    banner: {
      js: "import { createRequire as requireFrom } from 'node:module'; const require = requireFrom(import.meta.url);",
    },
  });
  for (const path of ['dist/app', 'dist/website', 'docs', 'deploy', 'CHANGELOG.md'])
    cpSync(join(ROOT, path), join(folder, path), { recursive: true });
  writeFileSync(
    join(folder, 'README.md'),
    '# L17 Logbook\n\nRun `npm install`, then `npm start`. See [docs/server.md](docs/server.md).\n',
  );

  // npm passes a signal on to the shell that runs a script. Without `exec`, Node would not get it.
  const scripts = Object.fromEntries(
    Object.keys(PROGRAMS).map((program) => [program, `exec node server/lib/${program}.js`]),
  );
  const dependencies = Object.fromEntries(
    INSTALLED.map((module) => [module, readManifest(`node_modules/${module}`).version]),
  );
  const allowScripts = { 'better-sqlite3': true };
  const manifest = {
    name,
    version,
    private: true,
    type: 'module',
    engines,
    scripts,
    dependencies,
    allowScripts,
  };
  writeFileSync(join(folder, 'package.json'), `${JSON.stringify(manifest, null, 2)}\n`);
}

if (!process.env.SKIP_BUILD) await runTool('tsx', ['scripts/build.ts']);

const manifest = readManifest('.');
const release = `${manifest.name}-${manifest.version}`;
const archive = resolve(process.argv[2] ?? `${release}.tgz`);
const scratch = mkdtempSync(join(tmpdir(), 'logbook-pack-'));
try {
  await assemble(join(scratch, release), manifest);
  execFileSync('tar', ['-czf', archive, '-C', scratch, release], { stdio: 'inherit' });
} finally {
  rmSync(scratch, { recursive: true });
}
console.log(
  `Wrote ${archive}\nUnpack it with \`tar -xzf\`, then run \`npm install\` and \`npm start\` in ${release}/.`,
);
