import {
  createUser,
  eventually,
  handset,
  openApp,
  openTab,
  screen,
  shown,
  tap,
  typeInto,
} from '@stoopside/dev/app';
import { startServerProxy } from '@stoopside/dev/app/network';
import { fireEvent } from '@testing-library/react-native';

describe('New community', () => {
  const HERE = { lat: -33.5, lng: 151.25 };

  async function openForm(handsetState = {}) {
    const user = await createUser();
    const phone = await openApp(user, { at: HERE, phone: { MapCanvas: null }, ...handsetState });
    await openTab('Map');
    await tap('New community');
    return { user, phone };
  }

  it('is made where the user is, for "link or place", with them as its admin', async () => {
    const { user } = await openForm();
    await typeInto('Name', 'Harbour Flats');
    await shown(/^The spot is set/);

    await tap('Create community');

    await screen.findByRole('button', { name: 'Community settings' });
    expect(await user.list('/communities')).toMatchObject([
      { name: 'Harbour Flats', ...HERE, joinPolicy: 'link_or_place', myRole: 'admin' },
    ]);
  });

  it('is made once for a double tap', async () => {
    const { user } = await openForm();
    await typeInto('Name', 'Harbour Flats');
    await shown(/^The spot is set/);
    const button = screen.getByRole('button', { name: 'Create community' });

    fireEvent.press(button);
    fireEvent.press(button);

    await screen.findByRole('button', { name: 'Community settings' });
    expect(await user.list('/communities')).toHaveLength(1);
  });

  it('offers "Invite neighbours" once it is made', async () => {
    await openForm();
    await typeInto('Name', 'Harbour Flats');
    await shown(/^The spot is set/);

    await tap('Create community');

    expect(await shown('Invite neighbours')).toBeOnTheScreen();
  });

  it('is made once when the first reply is lost', async () => {
    const user = await createUser();
    Object.assign(handset, { locationPermission: 'granted', position: HERE });
    const proxy = await startServerProxy();
    await openApp(user, { phone: { MapCanvas: null, apiUrl: proxy.url } });
    await tap('Start a community');
    await typeInto('Name', 'Harbour Flats');
    await shown(/^The spot is set/);
    proxy.loseReplies();
    await tap('Create community');
    await eventually(async () => expect(await user.list('/communities')).toHaveLength(1));
    proxy.cut();
    proxy.restore();

    await tap('Create community');

    await shown('Invite neighbours');
    expect(await user.list('/communities')).toHaveLength(1);
  });

  it('takes no spot from a poor reading', async () => {
    await openForm({ accuracyM: 2000 });

    await shown(/^We couldn’t find where you are/);

    expect(screen.queryByText(/^The spot is set/)).toBeNull();
  });

  it('does not count the spot that it found by itself as a change to discard', async () => {
    const { phone } = await openForm();
    await shown(/^The spot is set/);

    await tap('Back');

    await shown('Show me on map');
    expect(phone.questions).toEqual([]);
  });
});
