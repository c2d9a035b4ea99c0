import { runTool } from '../../scripts/run';
import { findChrome } from './chrome';

export default async function buildOnce(): Promise<void> {
  findChrome();
  if (!process.env.SKIP_BUILD)
    await runTool('tsx', ['scripts/build.ts'], { NODE_ENV: 'production' });
}
