import type * as Native from './access';

const ANSWER_WITHIN_MS = 3000;

/**
 * Safari and Firefox go on reporting "prompt" after the learner has allowed location for this
 * visit.
 */
let allowedThisVisit = false;

/** A page never gets fixes in the background, so a browser's best is `foregroundOnly`. */
export const HAS_BACKGROUND_LOCATION = false;

export const readAccess: typeof Native.readAccess = async () => {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  if (state === 'denied') return 'refused';
  return state === 'granted' || allowedThisVisit ? 'foregroundOnly' : 'unasked';
};

export const askForForeground: typeof Native.askForForeground = async () => {
  allowedThisVisit = await new Promise<boolean>((resolve) => {
    const onError = (error: GeolocationPositionError) =>
      resolve(error.code !== error.PERMISSION_DENIED);
    navigator.geolocation.getCurrentPosition(() => resolve(true), onError, {
      maximumAge: Infinity,
      timeout: ANSWER_WITHIN_MS,
    });
  });
  return allowedThisVisit ? 'foregroundOnly' : 'refused';
};

export const mayAskForBackground: typeof Native.mayAskForBackground = () => Promise.resolve(false);
export const askForBackground: typeof Native.askForBackground = () => Promise.resolve();
export const openLocationSettings: typeof Native.openLocationSettings = () =>
  Promise.resolve(false);
