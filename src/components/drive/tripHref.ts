import type { TripPlan } from '@logbook/core/recording/recording';
import type { Href } from 'expo-router';

/** The screen on which an open trip runs. */
export const tripHref = ({ examRouteId }: TripPlan): Href =>
  examRouteId === null ? '/drive' : `/practice/${examRouteId}`;
