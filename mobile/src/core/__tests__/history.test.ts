import fc from 'fast-check';
import { fromLatestPage, latestOf, withCaughtUp, withLiveMessage, withOlderPage } from '../history';

const PAGE_SIZE = 4;
const LAST_SEQ = 30;

/** What a reader may see of a chat. Hidden messages leave gaps in `seq`. */
const chats = fc
  .array(fc.integer({ min: 1, max: LAST_SEQ }), { maxLength: 8 })
  .map((hidden) =>
    Array.from({ length: LAST_SEQ }, (_, index) => ({ seq: index + 1 })).filter(
      ({ seq }) => !hidden.includes(seq),
    ),
  );

function pageBefore(chat, before) {
  const earlier = chat.filter(({ seq }) => seq < before);
  const items = earlier.slice(-PAGE_SIZE);
  const nextCursor = earlier.length > PAGE_SIZE ? String(items[0].seq) : null;
  return { items, nextCursor, revision: 0 };
}

/** Everything that can happen to a history. Each takes a number, to use as it likes. */
const STEPS = {
  hearLive: (history, chat, number) => withLiveMessage(history, chat[number % chat.length]),
  catchUp: (history, chat, upTo) =>
    withCaughtUp(
      history,
      chat.filter(({ seq }) => seq > history.syncedSeq && seq <= upTo),
    ),
  scrollBack: (history, chat) =>
    history.hasOlder ? withOlderPage(history, pageBefore(chat, history.messages[0].seq)) : history,
  restart: (history) => latestOf(history, PAGE_SIZE),
};

/** Checks histories that were opened at any moment, and have been through anything since. */
function forAnyHistory(check) {
  const steps = fc.array(fc.tuple(fc.constantFrom(...Object.keys(STEPS)), fc.nat(LAST_SEQ)));
  const property = fc.property(chats, fc.nat(LAST_SEQ), steps, (chat, openedAt, taken) => {
    let history = fromLatestPage(pageBefore(chat, openedAt + 1));
    for (const [name, number] of taken) history = STEPS[name](history, chat, number);
    check(history, chat);
  });
  fc.assert(property, { seed: 2718, numRuns: 300 });
}

describe('a history', () => {
  it('holds each message once, in order', () => {
    forAnyHistory(({ messages }, chat) => {
      expect(messages).toEqual(chat.filter((message) => messages.includes(message)));
    });
  });

  it('misses nothing between its oldest message and where it is synced to', () => {
    forAnyHistory(({ messages, syncedSeq }, chat) => {
      const isInRange = ({ seq }) => seq >= messages[0]?.seq && seq <= syncedSeq;

      expect(messages.filter(isInRange)).toEqual(chat.filter(isInRange));
    });
  });

  it('becomes the whole chat by catching up and scrolling back', () => {
    forAnyHistory((history, chat) => {
      let whole = STEPS.catchUp(history, chat, LAST_SEQ);
      while (whole.hasOlder) whole = STEPS.scrollBack(whole, chat);

      expect(whole.messages).toEqual(chat);
    });
  });

  it('is stored as at most one page', () => {
    forAnyHistory((history) => {
      expect(latestOf(history, PAGE_SIZE).messages.length).toBeLessThanOrEqual(PAGE_SIZE);
    });
  });

  it('needs no catching up after the very next message', () => {
    forAnyHistory((history) => {
      const seq = history.syncedSeq + 1;

      expect(withLiveMessage(history, { seq }).syncedSeq).toBe(seq);
    });
  });
});
