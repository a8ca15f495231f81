import { fireEvent, render, screen } from '@testing-library/react-native';
import { Chips } from '../Chips';

function renderChips(onChange = jest.fn()) {
  render(
    <Chips options={[7, 30]} value={30} labelOf={(days) => `${days} days`} onChange={onChange} />,
  );
}

it('marks only the chosen option', () => {
  renderChips();

  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent('30 days');
});

it('reports the option that was pressed', () => {
  const onChange = jest.fn();
  renderChips(onChange);

  fireEvent.press(screen.getByRole('radio', { name: '7 days' }));

  expect(onChange).toHaveBeenCalledWith(7);
});
