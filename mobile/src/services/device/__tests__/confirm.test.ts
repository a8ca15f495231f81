import { Alert } from 'react-native';
import { confirm } from '../dialogs/confirm';

const alert = jest.spyOn(Alert, 'alert').mockImplementation(() => {});

function ask(overrides = {}) {
  const answer = confirm({
    title: 'Sure?',
    message: '',
    confirmLabel: 'Yes',
    cancelLabel: 'No',
    ...overrides,
  });
  const [, , buttons, options] = alert.mock.lastCall;
  return {
    answer,
    button: (label) => buttons.find(({ text }) => text === label),
    dismiss: options.onDismiss,
  };
}

it.each([
  ['Yes', true],
  ['No', false],
])('answers a press on %s with %s', async (label, expected) => {
  const { answer, button } = ask();

  button(label).onPress();

  expect(await answer).toBe(expected);
});

it('takes a dismissed alert as no', async () => {
  const { answer, dismiss } = ask();

  dismiss();

  expect(await answer).toBe(false);
});

it('marks a destructive answer', () => {
  expect(ask({ destructive: true }).button('Yes').style).toBe('destructive');
});
