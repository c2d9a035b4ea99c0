import { fixFrom } from './fixFrom';
import type * as Native from './gpsSource';

export const gpsSource: typeof Native.gpsSource = (deliver) => {
  let watch: number | undefined;
  const stop = () => {
    if (watch !== undefined) navigator.geolocation.clearWatch(watch);
    watch = undefined;
    return Promise.resolve();
  };
  return {
    async start() {
      await stop();
      const onPosition = (position: GeolocationPosition) =>
        void deliver([fixFrom(position)]).catch(() => undefined);
      watch = navigator.geolocation.watchPosition(onPosition, null, {
        enableHighAccuracy: true,
        maximumAge: 0,
      });
    },
    stop,
  };
};
