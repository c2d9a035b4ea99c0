import { readFileSync } from 'node:fs';
import { Odometer } from '@logbook/core/distance/Odometer';
import { metresToKm } from '@logbook/core/distance/total';
import { readTrace } from '@logbook/core/traces/readTrace';

function measure(file: string) {
  const odometer = new Odometer();
  const incomplete = { noTime: 0, noPosition: 0 };
  for (const fix of readTrace(readFileSync(file, 'utf8'), (lack) => incomplete[lack]++))
    odometer.add(fix);
  const reading = odometer.reading();
  const { doubtfulMetres, onFootMetres, used, bridgedGaps } = reading;
  // Nobody can be asked here, so the doubtful part is counted and named.
  const metres = reading.metres + doubtfulMetres;
  const skipped = { ...incomplete, ...reading.skipped };
  return {
    file,
    metres,
    km: metresToKm(metres),
    doubtfulMetres,
    onFootMetres,
    used,
    skipped,
    bridgedGaps,
  };
}

const files = process.argv.slice(2);
if (files.length === 0) {
  console.error(
    'Usage: bun run --silent distance FILE...\nPrints the length of each CSV or GPX recording as a line of JSON.',
  );
  process.exitCode = 2;
}
for (const file of files) {
  try {
    console.log(JSON.stringify(measure(file)));
  } catch (error) {
    console.error(`${file}: ${(error as Error).message}`);
    process.exitCode = 1;
  }
}
