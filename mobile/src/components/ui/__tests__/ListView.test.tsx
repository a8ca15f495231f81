import '@stoopside/dev/app/listSizes';
import { act, render, screen } from '@testing-library/react-native';
import { ListView } from '../ListView';
import { Text } from '../Text';

function Names({ names }) {
  const list = {
    data: names?.map((id) => ({ id })),
    error: null,
    isPaused: false,
    refetch: jest.fn(),
    loadMore: jest.fn(),
  };
  return (
    <ListView
      list={list}
      renderItem={({ id }) => <Text>{id}</Text>}
      empty={<Text>Nobody yet</Text>}
    />
  );
}

/** What the phone calls, some time after it has measured the row with this text. */
function layoutHandlerOf(text) {
  let view = screen.getByText(text);
  while (!view.props.onLayout) view = view.parent;
  return view.props.onLayout;
}

it('shows its empty state for an empty list', async () => {
  render(<Names names={[]} />);

  expect(await screen.findByText('Nobody yet')).toBeOnTheScreen();
});

it('shows no empty state before the list has loaded', () => {
  render(<Names />);

  expect(screen.queryByText('Nobody yet')).toBeNull();
});

it('survives the late measurement of a row that it has lost', async () => {
  render(<Names names={['Ana', 'Ben']} />);
  await screen.findByText('Ben');
  const reportSize = layoutHandlerOf('Ben');
  screen.rerender(<Names names={['Ana']} />);

  act(() => reportSize({ nativeEvent: { layout: { x: 0, y: 0, width: 400, height: 70 } } }));

  expect(screen.getByText('Ana')).toBeOnTheScreen();
});
