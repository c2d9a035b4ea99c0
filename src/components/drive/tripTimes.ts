import type { Span } from '@logbook/core/distance/stretches';
import type { Recording } from '@logbook/core/recording/recording';
import { wallTime } from '@logbook/core/time/wallTime';

/** `14:05`, in the time zone where the trip began. */
export const timeIn = ({ startUtcOffset }: Recording, instant: number): string =>
  wallTime(instant, startUtcOffset).time;

export const timesIn = (recording: Recording, { startAt, endAt }: Span): string =>
  `${timeIn(recording, startAt)}–${timeIn(recording, endAt)}`;
