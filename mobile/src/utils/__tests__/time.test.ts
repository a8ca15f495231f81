import { getCalendars } from 'expo-localization';
import { clockTime, dayAndTimeInline, dayName, rowStamp } from '../time';

jest.mock('expo-localization', () => ({
  getCalendars: jest.fn(() => [{ uses24hourClock: false }]),
}));

describe('the name of a day', () => {
  it.each([
    ['2027-06-01T23:59:59', '2027-06-01T00:00', 'Today'],
    ['2027-06-01T23:59:59', '2027-06-02T00:00', 'Tomorrow'],
    ['2027-06-02T00:00:00', '2027-06-02T23:59', 'Today'],
    ['2027-06-02T00:00:00', '2027-06-03T23:59', 'Tomorrow'],
    ['2027-06-02T00:00:00', '2027-06-01T23:59', 'Yesterday'],
  ])('turns at midnight: at %s, %s is %s', (now, time, name) => {
    expect(dayName(new Date(time).toISOString(), new Date(now))).toBe(name);
  });

  it('is "Today" all through a day of 25 hours', () => {
    expect(dayName('2027-04-04T23:50+12:00', new Date('2027-04-04T00:10+13:00'))).toBe('Today');
  });

  it.each([
    ['2027-06-07T12:00', 'Mon'],
    ['2027-06-08T12:00', 'Tue 8 Jun'],
    ['2027-05-29T12:00', 'Sat 29 May'],
    ['2026-12-31T12:00', 'Thu 31 Dec 2026'],
  ])('gives as much of the date as tells it apart: %s is %s', (time, name) => {
    expect(dayName(time, new Date('2027-06-01T12:00'))).toBe(name);
  });

  it.each([
    ['2027-06-02T09:00', 'tomorrow, 9:00 AM'],
    ['2027-06-04T09:00', 'Fri, 9:00 AM'],
  ])('keeps only a weekday capitalised within a sentence: %s is %s', (time, words) => {
    expect(dayAndTimeInline(time, new Date('2027-06-01T12:00'))).toBe(words);
  });
});

describe('a time of day', () => {
  it("is in the phone's zone", () => {
    expect(clockTime('2027-06-01T07:00:00.000Z')).toBe('7:00 PM');
  });

  it("follows the phone's 24-hour clock", () => {
    getCalendars.mockReturnValueOnce([{ uses24hourClock: true }]);

    expect(clockTime('2027-06-01T19:00')).toBe('19:00');
  });
});

describe('the stamp beside a row', () => {
  it.each([
    ['2027-06-01T11:59:01', 'Just now'],
    ['2027-06-01T11:59:00', '11:59 AM'],
    ['2027-05-31T23:59:00', 'Yesterday'],
    ['2027-05-30T12:00:00', '30 May'],
  ])('at noon, for %s, is %s', (time, stamp) => {
    expect(rowStamp(time, new Date('2027-06-01T12:00'))).toBe(stamp);
  });
});
