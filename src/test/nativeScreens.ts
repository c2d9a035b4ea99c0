// Importing this starts the app, and gives each test an account of its own with one trip.
import { afterEach, beforeEach, expect, jest } from '@jest/globals';
import { sampleCompanion, sampleProfile, sampleTrip } from '@logbook/core/test/samples';
import { act, cleanup, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import type { ComponentType, ReactNode } from 'react';
import { AppState, DeviceEventEmitter, Platform } from 'react-native';
import '../../index';
import { openLogbook } from '../services/logbook/openLogbook';
import { queryClient } from '../services/queryClient';
import { recorder } from '../services/recorder';
import { beginSession, endSession } from '../services/session';
import { pullCursor } from '../services/sync/cursor';
import { useOpenTripStore } from '../stores/openTripStore';
import { hideToasts } from '../stores/toastStore';
import type { FakeLocation, PhonePlatform } from './fakeLocation';
import type { FakeNotifications } from './fakeNotifications';

export const { phone } = jest.requireMock<{ phone: FakeLocation }>('expo-location');
export const { isKeepingAwake } = jest.requireMock<{ isKeepingAwake: () => boolean }>(
  'expo-keep-awake',
);
export const { system: notifications } = jest.requireMock<{ system: FakeNotifications }>(
  'expo-notifications',
);
export const WAIT = { timeout: 20_000 };

type Rendered = { type: string; children: (Rendered | string)[] | null };

/** A browser shows text outside a `Text`, and a phone does not. */
const bareTextsIn = ({ type, children }: Rendered): string[] =>
  (children ?? []).flatMap((child) =>
    typeof child !== 'string' ? bareTextsIn(child) : type === 'Text' ? [] : [child],
  );

export async function see(text: string | RegExp) {
  const found = await screen.findAllByText(text, {}, WAIT);
  expect([screen.toJSON() ?? []].flat().flatMap(bareTextsIn)).toEqual([]);
  return found;
}

export async function tap(name: string | RegExp) {
  const buttons = await screen.findAllByRole('button', { name }, WAIT);
  await act(async () => fireEvent.press(buttons.at(-1)!));
}

export function open(route: string, id = '', wrapper?: ComponentType<{ children: ReactNode }>) {
  return renderRouter('./app', {
    wrapper,
    initialUrl: `/${route.replace('index', '').replace('[id]', id)}`,
  });
}

export async function signInAnew() {
  const id = crypto.randomUUID();
  const logbook = await openLogbook(id);
  await pullCursor.write(logbook.database, id, '0');
  await beginSession({ token: 'token', user: { id, email: 'learner@example.org' } } as Parameters<
    typeof beginSession
  >[0]);
  return logbook;
}

export const flightMode = () => Promise.reject(new TypeError('Network request failed'));

const announceAppState = () => DeviceEventEmitter.emit('appState', AppState.currentState);

export const lock = () => act(async () => (phone.lock(), announceAppState()));
export const unlock = () =>
  act(async () => {
    const handled = phone.comeToFront();
    announceAppState();
    await handled;
  });

beforeEach(async () => {
  notifications.permission = 'denied';
  globalThis.fetch = flightMode;
  const logbook = await signInAnew();
  await logbook.save('profile', sampleProfile({ id: logbook.accountId }));
  await logbook.save('companion', sampleCompanion());
  await logbook.save('trip', sampleTrip({ startCoordinate: { lat: 48.41, lon: 15.6 } }));
});
afterEach(async () => {
  cleanup();
  await unlock();
  for (const accountId of Object.keys(useOpenTripStore.getState().views))
    await recorder.discard(accountId);
  await endSession();
  hideToasts();
  queryClient.clear();
  phone.reset(Platform.OS as PhonePlatform);
  jest.useRealTimers();
  jest.clearAllMocks();
});
