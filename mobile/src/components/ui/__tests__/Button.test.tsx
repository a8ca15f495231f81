import { fireEvent, render, screen } from '@testing-library/react-native';
import { Button } from '../Button';

it('acts when pressed', () => {
  const onPress = jest.fn();
  render(<Button label="Post hang" onPress={onPress} />);

  fireEvent.press(screen.getByRole('button', { name: 'Post hang' }));

  expect(onPress).toHaveBeenCalledTimes(1);
});

it.each(['busy', 'disabled'])('ignores a press while %s', (state) => {
  const onPress = jest.fn();
  render(<Button label="Post hang" onPress={onPress} {...{ [state]: true }} />);

  fireEvent.press(screen.getByRole('button'));

  expect(onPress).not.toHaveBeenCalled();
});

it('tells a screen reader that it is busy', () => {
  render(<Button label="Post hang" busy />);

  expect(screen.getByRole('button')).toBeBusy();
});

it('can have a fuller name for a screen reader', () => {
  render(<Button label="Approve" accessibilityLabel="Approve Ana" />);

  expect(screen.getByRole('button', { name: 'Approve Ana' })).toHaveTextContent('Approve');
});
