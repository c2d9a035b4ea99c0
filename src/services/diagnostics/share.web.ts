import Constants from 'expo-constants';
import type * as Native from './share';

export const describeDevice: typeof Native.describeDevice = () =>
  `${Constants.expoConfig?.version}, ${navigator.userAgent}`;

export const shareText: typeof Native.shareText = async (text) => {
  await navigator.clipboard.writeText(text);
  return 'copied';
};
