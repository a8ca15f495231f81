import { readFileSync } from 'node:fs';
import {
  createUser,
  eventually,
  openApp,
  openTab,
  Phone,
  screen,
  server,
  setSwitch,
  shown,
  tap,
  typeInto,
} from '@stoopside/dev/app';

const PHOTO = readFileSync(`${__dirname}/../../../mobile/assets/logo.png`);
const CODE = '6-digit code';
const HOME = 'Find your community';

describe('signing in with a code', () => {
  async function askForCode() {
    const { email } = await createUser();
    await openApp(null);
    await typeInto('E-mail', email);
    await tap('Send me a code');
    await shown('Check your e-mail');
    return { email, code: server.mailbox.latestCodeFor(email) };
  }

  it('takes a code pasted with spaces', async () => {
    const { code } = await askForCode();

    await typeInto(CODE, ` ${code.slice(0, 3)} ${code.slice(3)}\n`);

    expect(await shown(HOME)).toBeOnTheScreen();
  });

  it('refuses a wrong code, and makes room for the next', async () => {
    const { code } = await askForCode();

    await typeInto(CODE, code === '000000' ? '111111' : '000000');

    await shown('Wrong or expired code');
    await eventually(() => expect(screen.getByLabelText(CODE)).toHaveDisplayValue(''));
  });

  it('takes a code that was sent again', async () => {
    const { email } = await askForCode();
    await tap('Send a new code');
    await shown('A new code is on its way');

    await typeInto(CODE, server.mailbox.latestCodeFor(email));

    await shown(HOME);
    expect(server.mailbox.to(email)).toHaveLength(2);
  });

  it('keeps the e-mail for Retry when the server cannot be reached', async () => {
    const phone = await openApp(null, { hasNetwork: false });
    await typeInto('E-mail', 'noor@stoopside.test');
    await tap('Send me a code');
    await shown(/^Can't reach Stoopside/);

    phone.setNetwork(true);
    await tap('Retry');

    expect(await shown(/^We sent a code to noor@stoopside\.test/)).toBeOnTheScreen();
  });

  it('is asked for again when the server no longer knows the session', async () => {
    const user = await createUser();
    const phone = await openApp(user, { hasNetwork: false });
    await openTab('Profile');
    await user.call('DELETE', '/auth/session');

    phone.setNetwork(true);

    expect(await shown('Send me a code')).toBeOnTheScreen();
  });
});

describe('social sign-in', () => {
  function openWithGoogle(signIn = () => Promise.resolve(null)) {
    return openApp(null, {
      phone: { social: { ...new Phone().social, providers: ['google'], signIn } },
    });
  }

  it('has a button only for a provider that is configured', async () => {
    await openWithGoogle();

    const button = await screen.findByRole('button', { name: /^Sign in with/ });

    expect(button).toHaveAccessibleName('Sign in with google');
  });

  it("puts a provider's failure in plain words", async () => {
    await openWithGoogle(() => Promise.reject(new Error('DEVELOPER_ERROR')));

    await tap('Sign in with google');

    expect(await shown(/^That sign-in didn't work/)).toBeOnTheScreen();
  });
});

describe('Profile setup', () => {
  it('saves a name, a bio and a photo, and leads to Home', async () => {
    const phone = await openApp(null);
    await typeInto('E-mail', 'ada@stoopside.test');
    await tap('Send me a code');
    await shown('Check your e-mail');
    await typeInto(CODE, server.mailbox.latestCodeFor('ada@stoopside.test'));
    await typeInto('Name', 'Ada');
    await typeInto('Short bio', 'Third floor');
    phone.willPickPhoto(PHOTO);
    await tap('Add a photo');
    await shown('Change photo');

    await tap('Continue');

    await openTab('Profile');
    await tap('Edit profile');
    expect(await screen.findByLabelText('Name')).toHaveDisplayValue('Ada');
    expect(screen.getByLabelText('Short bio')).toHaveDisplayValue('Third floor');
    expect(screen.getByRole('button', { name: 'Remove photo' })).toBeOnTheScreen();
  });
});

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

describe('a screen that crashes', () => {
  const fault = new Error('The map broke');

  function BrokenMap(): never {
    throw fault;
  }

  afterEach(() => jest.mocked(console.error).mockRestore());

  it('is reported, and "Try again" brings the app back', async () => {
    // React logs each error that a boundary catches.
    jest.spyOn(console, 'error').mockImplementation();
    const phone = await openApp(await createUser(), { phone: { MapCanvas: BrokenMap } });
    await openTab('Map');

    await tap('Try again');

    await shown(HOME);
    expect(phone.crashes).toEqual([fault]);
  });
});
