import fc from 'fast-check';

import {CITIES} from '@/catalog/cities';

import {MINUTE_MS, getWallClock} from './time';
import {compareWorkingHours, formatMinuteRange} from './workingHours';

const LONDON = 'Europe/London';
const NEW_YORK = 'America/New_York';

function formatOverlap(firstTimeZone, secondTimeZone, instant) {
  const {overlap} = compareWorkingHours(
    firstTimeZone,
    secondTimeZone,
    Date.parse(instant),
  );
  return overlap && formatMinuteRange(overlap);
}

function formatSecondRanges(firstTimeZone, secondTimeZone, instant) {
  return compareWorkingHours(
    firstTimeZone,
    secondTimeZone,
    Date.parse(instant),
  ).secondRanges.map(formatMinuteRange);
}

describe('overlap', () => {
  it.each([
    [LONDON, LONDON, '09:00–17:00'],
    [LONDON, NEW_YORK, '14:00–17:00'],
    [NEW_YORK, LONDON, '09:00–12:00'],
    [LONDON, 'Asia/Kolkata', '09:00–11:30'],
    ['Asia/Kolkata', 'Asia/Kathmandu', '09:00–16:45'],
    ['America/Los_Angeles', 'Pacific/Auckland', '12:00–17:00'],
    ['Pacific/Auckland', 'America/Los_Angeles', '09:00–14:00'],
    [LONDON, 'Asia/Tokyo', null],
    [LONDON, 'Asia/Singapore', null],
  ])('of %s with %s in January is %s', (first, second, expected) => {
    expect(formatOverlap(first, second, '2027-01-15T12:00Z')).toBe(expected);
  });

  it.each([
    ['2027-03-13T00:30Z', '14:00–17:00'],
    ['2027-03-14T00:30Z', '13:00–17:00'],
    ['2027-03-28T00:30Z', '14:00–17:00'],
    ['2027-10-31T00:30Z', '13:00–17:00'],
  ])('at %s allows for a clock change later that day', (instant, expected) => {
    expect(formatOverlap(LONDON, NEW_YORK, instant)).toBe(expected);
  });

  it('is right on a date whose midnight is skipped', () => {
    expect(
      formatOverlap('America/Santiago', NEW_YORK, '2027-09-05T12:00Z'),
    ).toBe('10:00–17:00');
  });

  it('equals a count of the quarter hours that both cities work', () => {
    const timeZone = fc.constantFrom(...CITIES.map(city => city.timeZone));
    const instant = fc.integer({
      min: Date.UTC(2027, 0),
      max: Date.UTC(2028, 0),
    });
    fc.assert(
      fc.property(timeZone, timeZone, instant, (first, second, epochMs) => {
        const today = getWallClock(first, epochMs);
        const sharedQuarters = Array.from(
          {length: 3 * 96},
          (_, index) =>
            today.startOf('day').valueOf() + (index - 96) * 15 * MINUTE_MS,
        )
          .map(quarterMs =>
            [first, second].map(zone => getWallClock(zone, quarterMs)),
          )
          .filter(
            clocks =>
              clocks[0].date() === today.date() &&
              clocks.every(clock => clock.hour() >= 9 && clock.hour() < 17),
          );

        const {overlap} = compareWorkingHours(first, second, epochMs);

        expect(overlap ? overlap.end - overlap.start : 0).toBe(
          sharedQuarters.length * 15,
        );
      }),
      {seed: 7},
    );
  });
});

describe("the second time zone's ranges", () => {
  it('are split at midnight', () => {
    expect(
      formatSecondRanges(LONDON, 'America/Los_Angeles', '2027-01-15T12:00Z'),
    ).toEqual(['00:00–01:00', '17:00–24:00']);
  });

  it('span nine clock hours across the hour that the first time zone skips', () => {
    expect(
      formatSecondRanges(LONDON, 'Asia/Tokyo', '2027-03-28T12:00Z'),
    ).toEqual(['00:00–09:00']);
  });
});

it("gives the current minute on the first time zone's clock", () => {
  const {currentMinuteOfDay} = compareWorkingHours(
    'Asia/Kolkata',
    LONDON,
    Date.parse('2027-01-15T20:00Z'),
  );

  expect(currentMinuteOfDay).toBe(90);
});
