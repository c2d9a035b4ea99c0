import { Recorder } from '@logbook/core/recording/Recorder';
import { deviceUtcOffset } from '@logbook/core/time/wallTime';
import { randomUUID } from 'expo-crypto';
import { useOpenTripStore } from '@/stores/openTripStore';
import { appDatabase } from '../database/appDatabase';
import { gpsSource } from '../location/gpsSource';
import { alerter } from './alerter';
import { recordingStore } from './recordingStore';

/** The app's one recorder. It lives outside React: screens watch it through `useOpenTripStore`. */
export const recorder: Recorder = new Recorder({
  phone: {
    source: gpsSource((fixes) => recorder.receive(fixes)),
    clock: { now: () => Date.now(), steady: () => performance.now(), utcOffset: deviceUtcOffset },
  },
  store: recordingStore(appDatabase),
  alerter,
  newId: randomUUID,
  publish: (views) => useOpenTripStore.setState({ views }),
});
