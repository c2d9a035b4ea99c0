import { expect, it } from 'vitest';
import { sampleCompanion } from '../test/samples';
import { companionLabels } from './companionLabels';

it('adds to a name only what it takes to tell companions apart', () => {
  const companions = [
    { id: 'a', name: 'Eva', relation: 'Aunt' },
    { id: 'b', name: 'Eva', relation: 'Neighbour', removed: true },
    { id: 'c', name: 'Franz', relation: 'Father' },
    { id: 'e', name: 'Franz', relation: 'Grandfather' },
    { id: 'd', name: 'franz', relation: 'Grandfather' },
  ].map((fields) => sampleCompanion(fields));
  expect([...companionLabels(companions).values()]).toEqual([
    'Eva',
    'Eva (Neighbour)',
    'Franz (Father)',
    'Franz (Grandfather 2)',
    'franz (Grandfather 1)',
  ]);
});
