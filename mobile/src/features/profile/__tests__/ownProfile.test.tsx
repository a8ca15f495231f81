import { readFileSync } from 'node:fs';
import {
  createUser,
  eventually,
  openApp,
  openTab,
  screen,
  server,
  shown,
  tap,
  typeInto,
} from '@stoopside/dev/app';

const PHOTO = readFileSync(`${__dirname}/../../../../assets/logo.png`);

describe('Profile setup', () => {
  it('saves a name, a bio and a photo, and leads to Home', async () => {
    const phone = await openApp(null);
    await typeInto('E-mail', 'ada@stoopside.test');
    await tap('Send me a code');
    await shown('Check your e-mail');
    await typeInto('6-digit code', server.mailbox.latestCodeFor('ada@stoopside.test'));
    await typeInto('Name', 'Ada');
    await typeInto('Short bio', 'Keeps bees');
    phone.willPickPhoto(PHOTO);
    await tap('Add a photo');
    await shown('Change photo');

    await tap('Continue');

    await openTab('Profile');
    await tap('Edit profile');
    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Ada');
    expect(screen.getByLabelText('Short bio')).toHaveDisplayValue('Keeps bees');
    expect(screen.getByRole('button', { name: 'Remove photo' })).toBeOnTheScreen();
  });
});

describe('Edit profile', () => {
  it('keeps a name that another phone changed while it was open', async () => {
    const user = await createUser();
    await openApp(user);
    await openTab('Profile');
    await tap('Edit profile');
    await typeInto('Short bio', 'Keeps bees');
    await user.changeAccount({ displayName: 'Ada' });

    await tap('Save changes');

    await eventually(async () =>
      expect(await user.get('/me')).toMatchObject({ displayName: 'Ada', bio: 'Keeps bees' }),
    );
  });

  it('does not suggest telling people your floor', async () => {
    await openApp(await createUser());
    await openTab('Profile');

    await tap('Edit profile');

    expect(await screen.findByLabelText('Short bio')).toHaveProp(
      'placeholder',
      expect.not.stringMatching(/floor/i),
    );
  });
});
