import AsyncStorage from '@react-native-async-storage/async-storage';
import { DAY_MS } from '@stoopside/contract';
import {
  eventually,
  openTab,
  Phone,
  readReleasedFile,
  released,
  restoreRelease,
  server,
  shown,
  tap,
} from '@stoopside/dev/app';
import { openChat } from '@stoopside/dev/app/chatting';

const WAITING = [
  'Rota.txt',
  'I left the ladder by your door',
  'Receipt for paint.pdf',
  'Thanks again 🪜',
];

/** Starts today's app on Ben's phone, as the released app left it. */
async function upgradePhone() {
  const { secureStore, asyncStorage } = JSON.parse(readReleasedFile('phone/storage.json'));
  const phone = new Phone();
  phone.token = secureStore['stoopside.token'];
  await AsyncStorage.multiSet(Object.entries(asyncStorage));
  for (const { file } of JSON.parse(asyncStorage['stoopside.outbox']).state.unsent) {
    if (file) {
      phone.files.held.set(file.id, new Blob([readReleasedFile(`phone/outbox/${file.id}`)]));
    }
  }
  phone.start();
}

function chatEndsWith(reader, chatId, texts) {
  return eventually(async () => {
    const messages = (await reader.listMessages(chatId)).slice(-texts.length);
    expect(messages.map(({ text, attachment }) => text ?? attachment?.name)).toEqual(texts);
  });
}

describe('a phone that is upgraded from the first release', () => {
  it('is still signed in', async () => {
    await restoreRelease();
    await upgradePhone();

    await openTab('Profile');

    expect(await shown('Ben Okafor')).toBeOnTheScreen();
  });

  it('sends the messages and files that were waiting, in order', async () => {
    const { ana } = await restoreRelease();

    await upgradePhone();

    await chatEndsWith(ana, released.chats.direct, WAITING);
  });

  it('uploads again a waiting file that the server has since removed', async () => {
    const { ana } = await restoreRelease();
    server.clock.advance(2 * DAY_MS);
    await server.runJobs();

    await upgradePhone();

    await chatEndsWith(ana, released.chats.direct, WAITING);
  });

  it('sends on Retry a message that was "Not sent"', async () => {
    const { ben } = await restoreRelease();
    await upgradePhone();
    await openChat((await ben.get(`/chats/${released.chats.gym}`)).title);

    await tap('Retry');

    await chatEndsWith(ben, released.chats.gym, ['Is the pool open?']);
  });
});
