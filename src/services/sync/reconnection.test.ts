import { expect, test, vi } from 'vitest';
import { onReconnection } from './reconnection';

const system = vi.hoisted(() => ({ emit: (_state: object) => {} }));
vi.mock('expo-network', () => ({
  addNetworkStateListener: (listener: typeof system.emit) => (system.emit = listener),
}));

const NONE = { type: 'NONE', isConnected: false, isInternetReachable: false };
const MOBILE = { type: 'CELLULAR', isConnected: true, isInternetReachable: true };
const WIFI = { ...MOBILE, type: 'WIFI' };
const CAPTIVE = { ...WIFI, isInternetReachable: false };

test.each([
  ['changes of capability', [MOBILE, MOBILE, MOBILE], [0]],
  ['a dead spot', [MOBILE, NONE, NONE, MOBILE, MOBILE], [0, 3]],
  ['coming home', [MOBILE, CAPTIVE, WIFI, WIFI], [0, 1, 2]],
  ['flight mode', [NONE, NONE], []],
])('%s: only a new connection counts', (_, states, expected) => {
  const reconnections: number[] = [];
  let index = 0;
  onReconnection(() => reconnections.push(index));
  for (; index < states.length; index++) system.emit(states[index]!);
  expect(reconnections).toEqual(expected);
});
