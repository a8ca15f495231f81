import {
  createUser,
  eventually,
  openApp,
  openTab,
  screen,
  server,
  setSwitch,
  shown,
  tap,
} from '@stoopside/dev/app';

describe('Settings', () => {
  async function openSettings() {
    const user = await createUser();
    const phone = await openApp(user);
    await openTab('Profile');
    await tap('Settings');
    return { user, phone };
  }

  it('turns notifications off', async () => {
    const { user } = await openSettings();

    await setSwitch('Notifications', false);

    await eventually(async () =>
      expect(await user.get('/me')).toMatchObject({ notificationsEnabled: false }),
    );
  });

  it('links to the terms, privacy and contact pages', async () => {
    const { phone } = await openSettings();

    for (const link of ['Terms', 'Privacy policy', 'Contact us']) await tap(link);

    expect(phone.openedUrls).toEqual(
      ['/terms', '/privacy', '/contact'].map((path) => server.url + path),
    );
  });

  it('unblocks a blocked user', async () => {
    const { user } = await openSettings();
    await user.block((await createUser({ name: 'Leo' })).id);
    await tap('Blocked users');

    await tap('Unblock Leo');

    await shown('Nobody is blocked');
    expect(await user.list('/blocks')).toEqual([]);
  });

  it('reports a blocked user without offering to block them again', async () => {
    const { user } = await openSettings();
    await user.block((await createUser({ name: 'Leo' })).id);
    await tap('Blocked users');
    await tap('Report Leo');
    await tap('Harassment');

    await tap('Send report');

    await shown('Report sent');
    expect(screen.queryByText('Block them too')).toBeNull();
  });

  it('deletes the account after a question, and returns to Sign-in', async () => {
    const { user, phone } = await openSettings();
    await tap('Delete account');

    await tap('Delete my account');

    await shown('Send me a code');
    expect(phone.questions).toMatchObject([{ title: 'Delete your account?' }]);
    await expect((await createUser()).getProfile(user.id)).rejects.toMatchObject({ status: 404 });
  });
});
