import {
  createCommunity,
  createUser,
  openApp,
  server,
  shown,
  tap,
  typeInto,
} from '@stoopside/dev/app';
import { delivered, openChat, send } from '@stoopside/dev/app/chatting';

const playStoreUrl = 'https://store.example/stoopside';
Object.assign(server.context.config, { minAppVersion: '1.0.0', playStoreUrl });

const OLD_APP = { phone: { appVersion: '0.9.0' } };

describe('an app below the lowest version', () => {
  it('asks to be updated', async () => {
    await openApp(await createUser(), OLD_APP);

    expect(await shown('Update Stoopside')).toBeOnTheScreen();
  });

  it('asks someone who is signing in too', async () => {
    await openApp(null, OLD_APP);

    await typeInto('E-mail', 'new@stoopside.test');
    await tap('Send me a code');

    expect(await shown('Update Stoopside')).toBeOnTheScreen();
  });

  it('leads to its store', async () => {
    const phone = await openApp(await createUser(), OLD_APP);

    await tap('Open the store');

    expect(phone.openedUrls).toEqual([playStoreUrl]);
  });

  it('says so when its store cannot be opened', async () => {
    const openUrl = () => Promise.reject(new Error('No store is installed'));
    await openApp(await createUser(), { phone: { ...OLD_APP.phone, openUrl } });

    await tap('Open the store');

    expect(await shown('No store is installed')).toBeOnTheScreen();
  });

  it('sends its unsent messages once it is updated', async () => {
    const { community, admin } = await createCommunity();
    const phone = await openApp(admin, { phone: { appVersion: '1.0.0' } });
    await openChat('Maple Court');
    phone.setNetwork(false);
    await send('Still here');
    phone.appVersion = '0.9.0';
    phone.restart();
    phone.setNetwork(true);
    await shown('Update Stoopside');

    phone.appVersion = '1.0.0';
    phone.restart();

    await delivered(admin, community.chatId, ['Still here']);
  });
});
