import { DAY_MS, startTimeProblem } from '@stoopside/contract';
import { format } from 'date-fns/format';
import { subWeeks } from 'date-fns/subWeeks';
import fc from 'fast-check';
import {
  anotherTimeOption,
  firstTimeOptions,
  nextWeeklyStart,
  quickStartsAt,
  quickStartValue,
  resolveStart,
} from '../startTimes';

// Auckland's clocks go back on 4 April 2027, and forward on 26 September.
const SEEDED = { seed: 2718, numRuns: 300 };
const anyMoment = fc.date({
  min: new Date('2027-01-01'),
  max: new Date('2028-01-01'),
  noInvalidDate: true,
});

describe('the start that "Host again" offers', () => {
  /** Hangs from a year ago to six days ahead, but none at 2 AM, which one night a year lacks. */
  function forAllHangs(check) {
    const offsets = fc.integer({ min: -365 * DAY_MS, max: 6 * DAY_MS });
    const property = fc.property(anyMoment, offsets, (now, offsetMs) => {
      const earlier = new Date(now.getTime() + offsetMs);
      fc.pre(earlier.getHours() !== 2);
      check({ earlier, now, next: nextWeeklyStart(earlier, now) });
    });
    fc.assert(property, SEEDED);
  }

  it.each([
    ['back', '2027-03-31T19:00+13:00', '2027-04-07T19:00+12:00'],
    ['forward', '2027-09-22T19:00+12:00', '2027-09-29T19:00+13:00'],
  ])('stays at 7:00 PM when the clocks go %s', (_way, earlier, next) => {
    expect(nextWeeklyStart(new Date(earlier), new Date(earlier))).toEqual(new Date(next));
  });

  it('has the weekday and wall-clock time of the earlier hang', () => {
    forAllHangs(({ earlier, next }) => {
      expect(format(next, 'EEE HH:mm')).toBe(format(earlier, 'EEE HH:mm'));
    });
  });

  it('is the first such time after both that hang and now', () => {
    forAllHangs(({ earlier, now, next }) => {
      const later = Math.max(earlier.getTime(), now.getTime());
      expect(next.getTime()).toBeGreaterThan(later);
      expect(subWeeks(next, 1).getTime()).toBeLessThanOrEqual(later);
    });
  });

  it('has not passed already during the hour that repeats', () => {
    const next = nextWeeklyStart(new Date('2027-03-28T02:45'), new Date('2027-04-04T02:30+12:00'));

    expect(next).toEqual(new Date('2027-04-11T02:45'));
  });

  it('stays within 14 days for a hang that is itself over a week away', () => {
    const earlier = new Date('2027-06-10T19:00');

    expect(nextWeeklyStart(earlier, new Date('2027-06-01T12:00'))).toEqual(earlier);
  });
});

describe('the quick choices of a start', () => {
  function timeOf(choice, now, planned) {
    return resolveStart(quickStartValue(choice, now, planned), now);
  }

  it('can all be posted, at any time of day', () => {
    const planned = fc.option(anyMoment, { nil: undefined });
    const property = fc.property(anyMoment, planned, (now, planned) => {
      for (const choice of quickStartsAt(now, planned)) {
        expect(startTimeProblem(timeOf(choice, now, planned), now)).toBeNull();
      }
    });
    const repeatedHour = new Date('2027-04-04T02:30+12:00');
    fc.assert(property, { ...SEEDED, examples: [[repeatedHour, undefined]] });
  });

  it.each([
    ['2027-06-01T17:59', 'tonight', '2027-06-01T19:00'],
    ['2027-06-01T18:00', 'tomorrow', '2027-06-02T09:00'],
  ])('at %s include %s, which is %s', (now, choice, start) => {
    expect(quickStartsAt(new Date(now))).toContain(choice);
    expect(timeOf(choice, new Date(now))).toEqual(new Date(start));
  });

  it.each([
    ['2027-06-05T22:00', 'tomorrow', '2027-06-02T22:00'],
    ['2027-06-05T21:30', 'tonight', '2027-06-01T21:30'],
    ['2027-06-05T08:00', 'tonight', '2027-06-01T19:00'],
  ])('move a hang planned for %s to %s at %s', (planned, choice, start) => {
    expect(timeOf(choice, new Date('2027-06-01T12:00'), new Date(planned))).toEqual(
      new Date(start),
    );
  });
});

describe('the times that "Find a time" suggests', () => {
  it('are three different ones that can be posted', () => {
    const offsets = fc.integer({ min: 0, max: 14 * DAY_MS });
    const property = fc.property(anyMoment, offsets, (now, offsetMs) => {
      const firstTwo = firstTimeOptions(new Date(now.getTime() + offsetMs).toISOString(), now);
      const times = new Set([...firstTwo, anotherTimeOption(firstTwo, now)]);

      const problems = [...times].map((time) => startTimeProblem(new Date(time), now));
      expect(problems).toEqual([null, null, null]);
    });
    fc.assert(property, SEEDED);
  });
});
