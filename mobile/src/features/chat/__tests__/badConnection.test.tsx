/** Runs the app's session against the real server, with no screens, so that many runs stay quick. */
import { SECOND_MS } from '@stoopside/contract';
import { createDirectChat, eventually, Phone, putPhoneAway } from '@stoopside/dev/app';
import { startServerProxy } from '@stoopside/dev/app/network';
import { resetStores } from '@stoopside/dev/app/stores';
import fc from 'fast-check';
import { useConnectivity } from '../../../core/connectivity';
import { currentToken } from '../../../core/signIn';
import { pickFilesToSend } from '../../files';
import { keepSession } from '../../session/keepSession';
import { storeSession } from '../../session/storedSession';
import { queueMessage, retryStopped, useOutbox } from '../store/outbox';

function setNetwork(hasNetwork) {
  useConnectivity.setState({ hasNetwork });
}

async function startApp(run) {
  run.stopApp = keepSession(run.proxy.url, run.phone);
  await eventually(() => expect(currentToken()).toBeDefined());
}

function write(run, chatId, content) {
  const { hasNetwork, serverAnswers } = useConnectivity.getState();
  queueMessage(chatId, content);
  run.written.push({
    chatId,
    words: content.text ?? content.file.name,
    isText: !content.file,
    wasOnline: hasNetwork && serverAnswers,
  });
}

const STEPS = {
  writeText: (run, chatId) => write(run, chatId, { text: `Text ${run.written.length}` }),
  async attachFile(run, chatId) {
    run.phone.willPick({ [`File ${run.written.length}.txt`]: Buffer.from('Notes') });
    const { kept } = await pickFilesToSend(run.phone.files);
    write(run, chatId, { file: kept[0] });
  },
  loseNetwork: () => setNetwork(false),
  cut: ({ proxy }) => proxy.cut(),
  loseAcks: ({ proxy }) => proxy.loseReplies(),
  reconnect({ proxy }) {
    setNetwork(false);
    proxy.cut();
    proxy.restore();
    setNetwork(true);
  },
  letTimePass: ({ phone }) => phone.clock.advance(10 * SECOND_MS),
  async restart(run) {
    run.stopApp();
    resetStores();
    await startApp(run);
  },
};

const anyStep = fc.record({
  name: fc.oneof(
    fc.constantFrom('writeText', 'attachFile'),
    fc.constantFrom(...Object.keys(STEPS)),
  ),
  chatIndex: fc.constantFrom(0, 0, 1),
});

/** Plays the steps, then mends the connection and taps Retry until nothing is left to send. */
async function play(steps) {
  const { first: me, second: other, chatId, community } = await createDirectChat();
  const chatIds = [chatId, community.chatId];
  const run = { phone: new Phone(), proxy: await startServerProxy(), written: [] };
  await storeSession(run.phone.tokenVault, { token: me.token, user: await me.get('/me') });
  await startApp(run);

  try {
    for (const { name, chatIndex } of steps) {
      await STEPS[name](run, chatIds[chatIndex]);
      // One round trip, so that the next step may find a send half done.
      await other.get('/me');
    }
    STEPS.reconnect(run);
    await eventually(() => {
      STEPS.letTimePass(run);
      chatIds.forEach(retryStopped);
      expect(useOutbox.getState().unsent).toEqual([]);
    });
  } finally {
    run.stopApp();
    await putPhoneAway();
  }

  return Promise.all(
    chatIds.map(async (id) => ({
      written: run.written.filter((message) => message.chatId === id),
      arrived: (await other.listMessages(id)).map(
        ({ text, attachment }) => text ?? attachment.name,
      ),
    })),
  );
}

function expectInOrder(messages, arrived) {
  const expected = messages.map(({ words }) => words);
  expect(arrived.filter((words) => expected.includes(words))).toEqual(expected);
}

it('delivers each message once and in order, through cuts, lost acks and restarts', async () => {
  const property = fc.asyncProperty(
    fc.array(anyStep, { minLength: 15, maxLength: 25 }),
    async (steps) => {
      for (const { written, arrived } of await play(steps)) {
        // Only text that was written online may overtake, and it may overtake only files.
        const texts = written.filter(({ isText }) => isText);
        const waited = written.filter(({ isText, wasOnline }) => !(isText && wasOnline));
        expectInOrder(texts, arrived);
        expectInOrder(waited, arrived);
      }
    },
  );

  await fc.assert(property, { seed: 31415, numRuns: 15, endOnFailure: true });
});
