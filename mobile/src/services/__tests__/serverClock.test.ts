import { MINUTE_MS } from '@stoopside/contract';
import { clock as phoneClock } from '../device/clock';
import { ServerClock, useClockOffset } from '../serverClock';

const clock = new ServerClock(phoneClock);
const at = (time) => new Date(`2030-05-01T${time}Z`);

beforeEach(() => {
  jest.useFakeTimers({ now: at('10:00') });
  useClockOffset.setState(0);
});
afterEach(() => jest.useRealTimers());

it("follows the server's time after one reply", () => {
  clock.startSync()(at('10:10').toUTCString());

  expect(clock.now()).toEqual(at('10:10'));
});

it('is not set back by a reply that waited while the app was suspended', () => {
  const sync = clock.startSync();
  jest.advanceTimersByTime(30 * MINUTE_MS);

  sync(at('10:00').toUTCString());

  expect(clock.now()).toEqual(at('10:30'));
});

it('ignores a reply with no readable date', () => {
  clock.startSync()('');

  expect(clock.now()).toEqual(at('10:00'));
});
