import { Writable } from 'node:stream';
import { afterEach, beforeEach, expect, it, vi } from 'vitest';
import { BATCH_MS, batchWrites } from '../batchWrites';

beforeEach(() => void vi.useFakeTimers());
afterEach(() => void vi.useRealTimers());

/** `systemCalls` holds what each call to the network carried. */
function openConnection() {
  const systemCalls: string[] = [];
  const connection = new Writable({
    writev(chunks, done) {
      systemCalls.push(chunks.map(({ chunk }) => chunk).join(' '));
      done();
    },
  });
  const batcher = batchWrites(connection);

  function write(...texts: string[]) {
    for (const text of texts) {
      batcher.beforeWrite();
      connection.write(text);
    }
  }
  return { systemCalls, batcher, write };
}

it('sends a lone event at once', () => {
  const { systemCalls, write } = openConnection();

  write('one');

  expect(systemCalls).toEqual(['one']);
});

it('sends the rest of a burst in one system call, in order', () => {
  const { systemCalls, write } = openConnection();

  write('one', 'two', 'three', 'four');
  vi.advanceTimersByTime(BATCH_MS);

  expect(systemCalls).toEqual(['one', 'two three four']);
});

it('sends at once again after a burst has ended', () => {
  const { systemCalls, write } = openConnection();
  write('one', 'two');
  vi.advanceTimersByTime(2 * BATCH_MS);

  write('three');

  expect(systemCalls).toEqual(['one', 'two', 'three']);
});

it('makes an ack wait for nothing', () => {
  const { systemCalls, batcher, write } = openConnection();
  write('one', 'two');

  batcher.flush();
  write('ack');

  expect(systemCalls).toEqual(['one', 'two', 'ack']);
});
