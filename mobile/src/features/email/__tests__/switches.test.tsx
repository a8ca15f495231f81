import { createHang, eventually, openApp, openTab, server } from '@stoopside/dev/app';
import { setSwitch, switchState, shown, tap } from '@stoopside/dev/app';
import { t } from '../../../i18n';

async function openSettings(user) {
  const phone = await openApp(user);
  await openTab('Profile');
  await tap('Settings');
  return phone;
}

function unsubscribeFromLatest(user) {
  const { unsubscribeUrl } = server.mailbox.to(user.email).at(-1);
  return user.fetch('POST', unsubscribeUrl.replace(server.url, ''));
}

describe('Settings', () => {
  it('turns e-mailed Updates on again after unsubscribing', async () => {
    const { host } = await createHang({ askers: 1 });
    await unsubscribeFromLatest(host);
    await openSettings(host);

    await setSwitch('Updates', true);

    await eventually(async () =>
      expect(await host.get('/me/email-settings')).toEqual({ updates: true, chats: true }),
    );
  });

  it('turns a community’s new hangs on again after unsubscribing', async () => {
    const { admin, community } = await createHang();
    await unsubscribeFromLatest(admin);
    await openSettings(admin);

    await setSwitch(community.name, true);

    await eventually(async () =>
      expect(await admin.getCommunity(community.id)).toMatchObject({ notifyNewHangs: true }),
    );
  });

  it('puts a switch back, and says why, when it cannot be saved', async () => {
    const phone = await openSettings((await createHang()).host);
    await shown('Unread messages');
    phone.setNetwork(false);

    await setSwitch('Unread messages', false);

    await shown(t('common.unreachable'));
    await eventually(() => expect(switchState('Unread messages').isOn).toBe(true));
  });
});
