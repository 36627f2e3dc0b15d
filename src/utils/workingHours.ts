import {MINUTE_MS, getUtcOffsetMinutes, getWallClock} from './time';

const START_HOUR = 9;
const END_HOUR = 17;

export const MINUTES_PER_DAY = 1440;

/** Wall-clock minutes after midnight, from 0 to 1440. */
export interface MinuteRange {
  start: number;
  end: number;
}

export interface TimeInterval {
  startMs: number;
  endMs: number;
}

/** Minutes are on the first time zone's clock, for its current date. */
export interface WorkingHoursComparison {
  firstRanges: MinuteRange[];
  /** Two ranges when the second time zone works across the first one's midnight. */
  secondRanges: MinuteRange[];
  overlap: (MinuteRange & TimeInterval) | null;
  currentMinuteOfDay: number;
}

/** The second lookup corrects the offset when a clock change lies between `wallClockMs` and the instant. */
function convertToEpochMs(timeZone: string, wallClockMs: number): number {
  const estimateMs =
    wallClockMs - getUtcOffsetMinutes(timeZone, wallClockMs) * MINUTE_MS;
  return wallClockMs - getUtcOffsetMinutes(timeZone, estimateMs) * MINUTE_MS;
}

function getWorkingInterval(timeZone: string, dateMs: number): TimeInterval {
  return {
    startMs: convertToEpochMs(timeZone, dateMs + START_HOUR * 60 * MINUTE_MS),
    endMs: convertToEpochMs(timeZone, dateMs + END_HOUR * 60 * MINUTE_MS),
  };
}

export function compareWorkingHours(
  firstTimeZone: string,
  secondTimeZone: string,
  epochMs: number,
): WorkingHoursComparison {
  const today = getWallClock(firstTimeZone, epochMs).startOf('day');

  function getMinuteOfDay(instantMs: number): number {
    const minute = getWallClock(firstTimeZone, instantMs).diff(today, 'minute');
    return Math.min(Math.max(minute, 0), MINUTES_PER_DAY);
  }

  function convertToRange({startMs, endMs}: TimeInterval): MinuteRange {
    return {start: getMinuteOfDay(startMs), end: getMinuteOfDay(endMs)};
  }

  const firstInterval = getWorkingInterval(firstTimeZone, today.valueOf());
  const secondIntervals = [-1, 0, 1].map(dayOffset =>
    getWorkingInterval(secondTimeZone, today.add(dayOffset, 'day').valueOf()),
  );
  // Working days are 16 hours apart, so at most one intersects an 8-hour interval.
  const overlap = secondIntervals
    .map(({startMs, endMs}) => ({
      startMs: Math.max(startMs, firstInterval.startMs),
      endMs: Math.min(endMs, firstInterval.endMs),
    }))
    .find(({startMs, endMs}) => startMs < endMs);

  return {
    firstRanges: [convertToRange(firstInterval)],
    secondRanges: secondIntervals
      .map(convertToRange)
      .filter(({start, end}) => start < end),
    overlap: overlap ? {...overlap, ...convertToRange(overlap)} : null,
    currentMinuteOfDay: getMinuteOfDay(epochMs),
  };
}

function formatMinuteOfDay(minute: number): string {
  return [Math.floor(minute / 60), minute % 60]
    .map(field => String(field).padStart(2, '0'))
    .join(':');
}

/** Formats 810 to 1440 as "13:30–24:00". */
export function formatMinuteRange({start, end}: MinuteRange): string {
  return `${formatMinuteOfDay(start)}–${formatMinuteOfDay(end)}`;
}
