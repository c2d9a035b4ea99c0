import { existsSync } from 'node:fs';
import { join } from 'node:path';
import { ROOT, runTool } from '../../scripts/run';
import { findChrome } from './chrome';

export default async function buildOnce(): Promise<void> {
  findChrome();
  if (!process.env.SKIP_BUILD || !existsSync(join(ROOT, 'dist/app/index.html')))
    await runTool('tsx', ['scripts/build.ts'], { NODE_ENV: 'production' });
}
