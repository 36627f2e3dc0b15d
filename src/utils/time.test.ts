import {
  formatShortTimeDifference,
  formatTimeDifference,
  formatUtcOffset,
  getWallClock,
} from './time';

it.each([
  ['Europe/London', '2027-03-28T00:59Z', 'Sun 00:59'],
  ['Europe/London', '2027-03-28T01:00Z', 'Sun 02:00'],
  ['Asia/Kolkata', '2027-01-15T20:00Z', 'Sat 01:30'],
  ['Asia/Kathmandu', '2027-01-15T18:15:59Z', 'Sat 00:00'],
  ['Europe/Kyiv', '2027-01-15T10:00Z', 'Fri 12:00'],
  ['America/Los_Angeles', '2027-01-01T03:00Z', 'Thu 19:00'],
])('reads the clock of %s at %s as %s', (timeZone, instant, expected) => {
  const wallClock = getWallClock(timeZone, Date.parse(instant));

  expect(wallClock.format('ddd HH:mm')).toBe(expected);
});

it.each([
  [0, 'UTC'],
  [540, 'UTC+9'],
  [345, 'UTC+5:45'],
  [-210, 'UTC−3:30'],
])('formats an offset of %i minutes as %s', (minutes, expected) => {
  expect(formatUtcOffset(minutes)).toBe(expected);
});

it.each([
  [0, 'same time'],
  [330, '5 h 30 min ahead'],
  [-300, '5 h behind'],
  [15, '15 min ahead'],
])('formats a difference of %i minutes as %s', (minutes, expected) => {
  expect(formatTimeDifference(minutes)).toBe(expected);
});

it('shortens the minutes of a difference to a fraction of an hour', () => {
  expect(formatShortTimeDifference(345)).toBe('5¾ h ahead');
});
