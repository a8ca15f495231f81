import { act, render } from '@testing-library/react-native';
import { NativeModules } from 'react-native';
import { DateThenTimeDialogs } from '../dialogs/DateThenTimeDialogs';

const { RNCDatePicker: dateDialog, RNCTimePicker: timeDialog } = NativeModules;
const FRIDAY_NOON = new Date(2030, 5, 7, 12);
const FRIDAY_EVENING = new Date(2030, 5, 7, 18, 30);

function showPrompt() {
  for (const dialog of [dateDialog, timeDialog]) {
    dialog.open = jest.fn(() => new Promise((resolve) => (dialog.answer = resolve)));
    dialog.dismiss = jest.fn();
  }
  const props = {
    value: new Date(2030, 5, 3, 12),
    minimum: new Date(2030, 5, 3),
    maximum: new Date(2030, 5, 17),
    onChange: jest.fn(),
    onClose: jest.fn(),
  };
  return { props, ...render(<DateThenTimeDialogs {...props} />) };
}

const chooseDate = (date) =>
  act(async () => dateDialog.answer({ action: 'dateSetAction', timestamp: date.getTime() }));
const chooseTime = (time) =>
  act(async () => timeDialog.answer({ action: 'timeSetAction', timestamp: time.getTime() }));
const backOutOf = (dialog) => act(async () => dialog.answer({ action: 'dismissedAction' }));

it('asks first for a date within the bounds', () => {
  const { props } = showPrompt();

  expect(dateDialog.open.mock.lastCall[0]).toMatchObject({
    minimumDate: props.minimum.getTime(),
    maximumDate: props.maximum.getTime(),
  });
});

it('then asks for a time on the chosen date', async () => {
  showPrompt();

  await chooseDate(FRIDAY_NOON);

  expect(timeDialog.open.mock.lastCall[0]).toMatchObject({ value: FRIDAY_NOON.getTime() });
});

it('reports one change, once both are chosen', async () => {
  const { props } = showPrompt();

  await chooseDate(FRIDAY_NOON);
  await chooseTime(FRIDAY_EVENING);

  expect(props.onChange.mock.calls).toEqual([[FRIDAY_EVENING]]);
});

it('changes nothing when the user backs out of the time', async () => {
  const { props } = showPrompt();

  await chooseDate(FRIDAY_NOON);
  await backOutOf(timeDialog);

  expect(props.onChange).not.toHaveBeenCalled();
});

it('closes when the user backs out of the date', async () => {
  const { props } = showPrompt();

  await backOutOf(dateDialog);

  expect(props.onClose).toHaveBeenCalledTimes(1);
});

it('does not reopen when the form renders again', () => {
  const { props, rerender } = showPrompt();

  rerender(<DateThenTimeDialogs {...props} minimum={new Date(2030, 5, 3, 1)} onClose={() => {}} />);

  expect(dateDialog.open).toHaveBeenCalledTimes(1);
});

it('takes its dialog away when the form goes', () => {
  showPrompt().unmount();

  expect(dateDialog.dismiss).toHaveBeenCalled();
});
