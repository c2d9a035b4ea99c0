import { readdirSync } from 'node:fs';
import { afterEach, beforeEach, expect, jest, test } from '@jest/globals';
import { sampleRoute } from '@logbook/core/test/routes';
import { sampleCompanion, sampleProfile, sampleTrip } from '@logbook/core/test/samples';
import { simulateDrive } from '@logbook/core/test/drives';
import { act, fireEvent, renderRouter, screen } from 'expo-router/testing-library';
import { Linking, Platform } from 'react-native';
import '../index';
import { openLogbook } from './services/logbook/openLogbook';
import { queryClient } from './services/queryClient';
import { beginSession, endSession } from './services/session';
import { pullCursor } from './services/sync/cursor';
import type { FakeLocation } from './test/fakeLocation';

jest.mock('expo-router/entry', () => ({}));
jest.mock('expo-location', () => {
  const { FakeLocation } =
    jest.requireActual<typeof import('./test/fakeLocation')>('./test/fakeLocation');
  const phone = new FakeLocation(process.env.EXPO_OS as 'ios' | 'android');
  return { ...phone.location, phone };
});
jest.mock(
  'expo-task-manager',
  () => jest.requireMock<{ phone: FakeLocation }>('expo-location').phone.taskManager,
);
jest.mock('expo-sqlite', () => ({
  openDatabaseAsync: async () =>
    jest.requireActual<typeof import('./test/sqlite')>('./test/sqlite').connect(),
}));
jest.mock('expo-crypto', () => ({ randomUUID: () => crypto.randomUUID() }));
jest.mock('expo-network', () => ({ addNetworkStateListener: () => undefined }));
jest.mock('expo-secure-store', () => {
  const items = new Map<string, string>();
  return {
    getItemAsync: async (key: string) => items.get(key) ?? null,
    setItemAsync: async (key: string, value: string) => void items.set(key, value),
    deleteItemAsync: async (key: string) => void items.delete(key),
  };
});
jest.mock('expo-notifications', () => ({
  AndroidImportance: {},
  SchedulableTriggerInputTypes: {},
  setNotificationHandler: () => undefined,
  setNotificationChannelAsync: async () => null,
  getPermissionsAsync: async () => ({ granted: false }),
  requestPermissionsAsync: async () => ({ granted: false }),
  getAllScheduledNotificationsAsync: async () => [],
  getPresentedNotificationsAsync: async () => [],
  scheduleNotificationAsync: async () => '',
  cancelScheduledNotificationAsync: async () => undefined,
  dismissNotificationAsync: async () => undefined,
}));
jest.mock('expo-keep-awake', () => {
  const { useEffect } = jest.requireActual<typeof import('react')>('react');
  let holders = 0;
  return {
    useKeepAwake: () => useEffect(() => (holders++, () => void holders--), []),
    isKeepingAwake: () => holders > 0,
  };
});
// Android is built with a Maps key here and iOS without, so that both drawings are rendered.
jest.mock('expo-constants', () => ({
  __esModule: true,
  default: { expoConfig: { scheme: 'l17logbook', extra: { googleMapsPlatforms: ['android'] } } },
}));
jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: 'DateTimePicker',
}));
jest.mock('react-native-maps', () => ({
  __esModule: true,
  default: 'MapView',
  Marker: 'Marker',
  Polyline: 'Polyline',
  PROVIDER_GOOGLE: 'google',
}));

const { phone } = jest.requireMock<{ phone: FakeLocation }>('expo-location');
const { isKeepingAwake } = jest.requireMock<{ isKeepingAwake: () => boolean }>('expo-keep-awake');
const WAIT = { timeout: 20_000 };
const opened = new Set<string>();

const see = (text: string | RegExp) => screen.findAllByText(text, {}, WAIT);

async function tap(name: string) {
  const buttons = await screen.findAllByRole('button', { name }, WAIT);
  await act(async () => fireEvent.press(buttons.at(-1)!));
}

function open(route: string, id = '') {
  opened.add(route);
  return renderRouter('./app', {
    initialUrl: `/${route.replace('index', '').replace('[id]', id)}`,
  });
}

async function signInAnew() {
  const id = crypto.randomUUID();
  const logbook = await openLogbook(id);
  await pullCursor.write(logbook.database, id, '0');
  await beginSession({ token: 'token', user: { id, email: 'learner@example.org' } } as Parameters<
    typeof beginSession
  >[0]);
  return logbook;
}

const flightMode = () => Promise.reject(new TypeError('Network request failed'));

beforeEach(async () => {
  globalThis.fetch = flightMode;
  const logbook = await signInAnew();
  await logbook.save('profile', sampleProfile({ id: logbook.accountId }));
  await logbook.save('companion', sampleCompanion());
  await logbook.save('trip', sampleTrip({ startCoordinate: { lat: 48.41, lon: 15.6 } }));
});
afterEach(() => {
  queryClient.clear();
  phone.reset(Platform.OS as 'ios' | 'android');
});

test('a signed-out learner gets Sign-in', async () => {
  await endSession();
  open('sign-in');
  expect(await see('Every kilometre counts')).toHaveLength(1);
});

test('a new account gets Onboarding', async () => {
  await signInAnew();
  open('onboarding');
  expect(await see('Date of birth')).toHaveLength(1);
});

test('a returning learner gets Home from local data', async () => {
  open('index');
  await screen.findByTestId('next-deadline', {}, WAIT);
  expect(screen.getByTestId('total-km').props.children).toBe('42.5 km');
  expect(screen.queryByText('Replay a drive')).toBeNull();
});

test.each([
  ['history', 'May 2026'],
  ['trip/[id]', 'Melk'],
  ['edit-trip/[id]', 'Distance in km'],
  ['manual-trip', 'Start time'],
  ['deadlines', 'Earliest exam date'],
  ['export', 'Create PDF'],
  ['exam-routes', 'The routes could not be loaded'],
  ['settings', 'Third-party licences'],
  ['replay', /^Tap Start, put the phone/],
  ['+not-found', 'Nothing here'],
])('%s shows "%s"', async (route, text) => {
  open(route, 'trip-1');
  expect(await see(text)).not.toHaveLength(0);
});

test('refused location leads to the phone’s settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  phone.foreground = 'denied';
  open('drive');
  await see('Location is not allowed');
  await tap('Open Settings');
  expect(openSettings).toHaveBeenCalledTimes(1);
});

test('a drive goes from the permissions through the background task to the logbook', async () => {
  Object.assign(phone, { foreground: 'undetermined', background: 'undetermined' });
  open('drive');
  await see('Test Companion');
  await tap('Start');
  await tap('Continue');
  await see('Record with the screen locked');
  await tap('Not now');
  await see('Searching for GPS');
  await see(/^Without background location/);
  expect([phone.questions, isKeepingAwake()]).toEqual([['foreground'], true]);

  const { fixes } = simulateDrive([[400, 12.5]], { startAt: Date.now() });
  jest.setSystemTime(fixes.at(-1)!.t);
  await act(() => phone.deliver(fixes));
  await see('5.0 km');
  if (Platform.OS === 'android')
    expect(screen.UNSAFE_getByType('Polyline' as never).props.coordinates.length).toBeGreaterThan(
      1,
    );
  else expect(screen.UNSAFE_queryByType('MapView' as never)).toBeNull();

  Object.assign(phone, { precise: false });
  await see('Location is only approximate');
  await tap('Stop');
  await tap('Save');
  await see('47.5 km');
  expect([phone.registered, isKeepingAwake()]).toEqual([null, false]);
});

test('a route can be practised', async () => {
  globalThis.fetch = async (url) =>
    String(url).includes('/exam-routes')
      ? new Response(JSON.stringify([sampleRoute()]))
      : flightMode();
  open('practice/[id]', sampleRoute().id);
  await see('Test Companion');
  await tap('Start');
  await see('Drive off');
  await tap('Priority');
  await tap('End practice');
  expect(await see('1 fault')).toHaveLength(1);
});

test('every screen has been rendered', () => {
  const routes = readdirSync('app', { recursive: true, encoding: 'utf8' }).filter(
    (file) => file.endsWith('.tsx') && !file.startsWith('_'),
  );
  expect([...opened].sort()).toEqual(
    routes.map((file) => file.replace('.tsx', '').replaceAll('\\', '/')).sort(),
  );
});
