import { fireEvent, render, screen } from '@testing-library/react-native';
import { NotLoaded } from '../NotLoaded';

const LOADING = { data: undefined, error: null, isPaused: false, refetch: jest.fn() };

it('offers no Retry while it loads', () => {
  render(<NotLoaded source={LOADING} />);

  expect(screen.queryByRole('button')).toBeNull();
});

it('says that it could not load while there is no network', () => {
  render(<NotLoaded source={{ ...LOADING, isPaused: true }} />);

  expect(screen.getByRole('heading')).toHaveTextContent("Couldn't load this");
});

it('loads again on Retry after a failure', () => {
  const refetch = jest.fn();
  render(<NotLoaded source={{ ...LOADING, error: new Error('No answer'), refetch }} />);

  fireEvent.press(screen.getByRole('button', { name: 'Retry' }));

  expect(refetch).toHaveBeenCalledTimes(1);
});
