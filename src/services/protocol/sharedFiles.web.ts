import { MINUTE } from '@logbook/core/time/units';
import { FILE_TYPES } from './fileTypes';
import type * as Native from './sharedFiles';

/** A browser downloads the file. */
export const shareText: typeof Native.shareText = (type, text) => {
  const { name, mimeType } = FILE_TYPES[type];
  const href = URL.createObjectURL(new Blob([text], { type: mimeType }));
  Object.assign(document.createElement('a'), { href, download: name }).click();
  // Safari reads it only after it has asked the user.
  setTimeout(() => URL.revokeObjectURL(href), MINUTE);
  return Promise.resolve();
};

/** The app keeps no file in a browser. */
export const removeSharedFilesAtSignOut = (): void => undefined;
