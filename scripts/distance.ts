import { readFileSync } from 'node:fs';
import { measureTrace } from '@logbook/core/traces/measureTrace';

const files = process.argv.slice(2);
if (files.length === 0) {
  console.error(
    'Usage: bun run --silent distance FILE...\nPrints the length of each CSV or GPX recording as a line of JSON.',
  );
  process.exitCode = 2;
}
for (const file of files) {
  try {
    console.log(JSON.stringify({ file, ...measureTrace(readFileSync(file, 'utf8')) }));
  } catch (error) {
    console.error(`${file}: ${(error as Error).message}`);
    process.exitCode = 1;
  }
}
