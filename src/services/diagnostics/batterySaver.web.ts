import type * as Native from './batterySaver';

// A page can neither see the battery saver nor open its settings.
export const isBatterySaverOn: typeof Native.isBatterySaverOn = () => Promise.resolve(false);
export const openBatterySettings: typeof Native.openBatterySettings = () => Promise.resolve();
