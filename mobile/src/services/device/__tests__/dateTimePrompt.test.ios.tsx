import { fireEvent, render, screen } from '@testing-library/react-native';
import { DateTimeWheels } from '../dialogs/DateTimeWheels';

const MINIMUM = new Date(2030, 5, 3);
const MAXIMUM = new Date(2030, 5, 17);

function showWheels(onChange = () => {}) {
  render(
    <DateTimeWheels value={MINIMUM} minimum={MINIMUM} maximum={MAXIMUM} onChange={onChange} />,
  );
  return screen.getByLabelText('Date and time');
}

it('offers date and time together, within the bounds', () => {
  expect(showWheels().props).toMatchObject({
    mode: 'datetime',
    minimumDate: MINIMUM.getTime(),
    maximumDate: MAXIMUM.getTime(),
  });
});

it('reports the time that the wheels are turned to', () => {
  const onChange = jest.fn();
  const evening = new Date(2030, 5, 7, 18, 30);

  fireEvent(showWheels(onChange), 'change', { nativeEvent: { timestamp: evening.getTime() } });

  expect(onChange).toHaveBeenCalledWith(evening);
});
