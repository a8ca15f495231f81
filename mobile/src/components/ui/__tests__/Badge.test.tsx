import { render, screen } from '@testing-library/react-native';
import { CountBadge } from '../Badge';

it('shows nothing for a count of zero', () => {
  render(<CountBadge count={0} />);

  expect(screen.toJSON()).toBeNull();
});

it.each([
  [99, '99'],
  [100, '99+'],
])('shows a count of %i as "%s"', (count, text) => {
  render(<CountBadge count={count} />);

  expect(screen.getByText(text)).toBeOnTheScreen();
});
