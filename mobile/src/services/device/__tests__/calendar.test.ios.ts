import { addToCalendar } from '../calendar';
import { COFFEE, setUpCalendar } from './support/calendar';

describe('before iOS 17', () => {
  it('opens the editor once access is granted', async () => {
    const calendar = setUpCalendar({ systemVersion: '16.7', granted: true });

    await addToCalendar(COFFEE);

    expect(calendar.createEventInCalendarAsync).toHaveBeenCalled();
  });

  it('points to Settings when access is refused', async () => {
    setUpCalendar({ systemVersion: '16.7', granted: false });

    await expect(addToCalendar(COFFEE)).rejects.toThrow('Settings');
  });
});
