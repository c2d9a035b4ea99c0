import type { Prefill } from '@logbook/core/tripForm/prefill';

export type ManualTripLink = Prefill & {
  /** The id of a trip to enter again, in the same or the other direction. */
  again?: string;
  returnOf?: string;
  /** Saving leads to History unless it is to go back. */
  afterSave?: 'back';
};

/** Opens Manual Trip with these fields filled in. A link carries no coordinates. */
export const manualTripHref = (params: ManualTripLink) =>
  ({ pathname: '/manual-trip', params }) as const;
