import dayjs, {type Dayjs} from 'dayjs';
import utc from 'dayjs/plugin/utc';

dayjs.extend(utc);

export const MINUTE_MS = 60_000;

const formatterCache = new Map<string, Intl.DateTimeFormat>();

function getFormatter(timeZone: string): Intl.DateTimeFormat {
  let formatter = formatterCache.get(timeZone);
  if (!formatter) {
    formatter = new Intl.DateTimeFormat('en-US', {
      // Older Android knows only the former name, which every platform still accepts.
      timeZone: timeZone === 'Europe/Kyiv' ? 'Europe/Kiev' : timeZone,
      year: 'numeric',
      month: 'numeric',
      day: 'numeric',
      hour: 'numeric',
      minute: 'numeric',
      hour12: false,
    });
    formatterCache.set(timeZone, formatter);
  }
  return formatter;
}

/** Reads the offset from Intl, because dayjs's timezone plugin gives wrong times on Hermes. */
export function getUtcOffsetMinutes(timeZone: string, epochMs: number): number {
  const fields = getFormatter(timeZone).format(epochMs).match(/\d+/g) ?? [];
  const [month = NaN, day = NaN, year = NaN, hour = NaN, minute = NaN] =
    fields.map(Number);
  // With hour12 off, some engines format midnight as hour 24.
  const wallClockMs = Date.UTC(year, month - 1, day, hour % 24, minute);
  return wallClockMs / MINUTE_MS - Math.floor(epochMs / MINUTE_MS);
}

/** Returns a UTC-mode date whose fields are the wall clock of `timeZone` at `epochMs`. */
export function getWallClock(timeZone: string, epochMs: number): Dayjs {
  return dayjs.utc(
    epochMs + getUtcOffsetMinutes(timeZone, epochMs) * MINUTE_MS,
  );
}

export function formatLocalTime(timeZone: string, epochMs: number): string {
  return getWallClock(timeZone, epochMs).format('HH:mm');
}

/** Formats 330 as "UTC+5:30". */
export function formatUtcOffset(offsetMinutes: number): string {
  if (offsetMinutes === 0) {
    return 'UTC';
  }
  const sign = offsetMinutes < 0 ? '−' : '+';
  const hours = Math.floor(Math.abs(offsetMinutes) / 60);
  const minutes = Math.abs(offsetMinutes) % 60;
  return `UTC${sign}${hours}${minutes ? `:${minutes}` : ''}`;
}

/** Formats 330 as "5 h 30 min". */
export function formatDuration(totalMinutes: number): string {
  const hours = Math.floor(totalMinutes / 60);
  const minutes = totalMinutes % 60;
  return [hours && `${hours} h`, minutes && `${minutes} min`]
    .filter(Boolean)
    .join(' ');
}

/** Formats -300 as "5 h behind". */
export function formatTimeDifference(differenceMinutes: number): string {
  if (differenceMinutes === 0) {
    return 'same time';
  }
  const direction = differenceMinutes > 0 ? 'ahead' : 'behind';
  return `${formatDuration(Math.abs(differenceMinutes))} ${direction}`;
}

/** Formats 330 as "5½ h ahead", to fit a header. */
export function formatShortTimeDifference(differenceMinutes: number): string {
  return formatTimeDifference(differenceMinutes)
    .replace(' h 15 min', '¼ h')
    .replace(' h 30 min', '½ h')
    .replace(' h 45 min', '¾ h');
}
