import {
  createUser,
  eventually,
  gone,
  openApp,
  openTab,
  Phone,
  screen,
  server,
  shown,
  tap,
  typeInto,
} from '@stoopside/dev/app';

const CODE = '6-digit code';
const HOME = 'Find your community';

describe('Sign-in', () => {
  it('says that continuing accepts the terms', async () => {
    await openApp(null);

    expect(await shown('By continuing, you accept the terms.')).toBeOnTheScreen();
  });

  it('links to the terms, privacy and contact pages', async () => {
    const phone = await openApp(null);

    for (const link of ['Terms', 'Privacy', 'Contact']) await tap(link);

    expect(phone.openedUrls).toEqual(
      ['/terms', '/privacy', '/contact'].map((path) => server.url + path),
    );
  });
});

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

  it("takes a code in the keyboard's own digits", async () => {
    const { code } = await askForCode();

    await typeInto(
      CODE,
      code.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]),
    );

    expect(await shown(HOME)).toBeOnTheScreen();
  });

  it('clears the message about a wrong code when a new one is sent', async () => {
    const { code } = await askForCode();
    await typeInto(CODE, code === '000000' ? '111111' : '000000');
    await shown('Wrong or expired code');

    await tap('Send a new code');

    await gone('Wrong or expired code');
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
