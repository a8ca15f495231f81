import { MINUTE_MS } from '@stoopside/contract';
import {
  createCommunity,
  createHang,
  eventually,
  screen,
  shown,
  tap,
  typeInto,
} from '@stoopside/dev/app';
import { openAppBehindProxy } from '@stoopside/dev/app/network';
import { COFFEE, passTime, postAndRead } from './hangSteps';

const EARLIER_TRY = /^An earlier try had gone through/;

/** Taps a button whose request reaches the server, and whose reply never comes back. */
async function tapAndLoseReply(proxy, button, hasArrived) {
  proxy.loseReplies();
  await tap(button);
  await eventually(async () => expect(await hasArrived()).toBe(true));
  proxy.cut();
  await shown(/^Can't reach Stoopside/);
  proxy.restore();
}

describe('posting again after a lost reply', () => {
  async function postAndLoseReply() {
    const { admin: host } = await createCommunity({ placeType: 'gym' });
    const { phone, proxy } = await openAppBehindProxy(host);
    await tap('New hang');
    await shown('What are you up for?');
    await tapAndLoseReply(
      proxy,
      'Post hang',
      async () => (await host.list('/me/hangs')).length > 0,
    );
    return { host, phone };
  }

  it('makes one hang, also once "In 1 hour" has moved on', async () => {
    const { host, phone } = await postAndLoseReply();
    passTime(phone, 2 * MINUTE_MS);

    expect(await postAndRead(host)).toHaveLength(1);
    expect(screen.queryByText(EARLIER_TRY)).toBeNull();
  });

  it('says so and opens the first, if the form was changed', async () => {
    await postAndLoseReply();
    await typeInto('Title', 'Tea instead');

    await tap('Post hang');

    await shown(EARLIER_TRY);
    expect(await screen.findByRole('heading', { name: 'Coffee and a chat' })).toBeOnTheScreen();
  });
});

it('tells guests once when Send is tapped again after a lost reply', async () => {
  const { hang, host } = await createHang({ guests: 1 });
  const announcements = async () => (await host.getHang(hang.id)).announcements;
  const { proxy } = await openAppBehindProxy(host);
  await tap(COFFEE);
  await tap('Tell guests');
  await typeInto('Message', 'Use the side door');
  await tapAndLoseReply(proxy, 'Send', async () => (await announcements()).length > 0);

  await tap('Send');

  await shown('Your guests were told');
  expect(await announcements()).toHaveLength(1);
});
