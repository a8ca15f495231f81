import type { TestUser } from '@stoopside/dev/testing';

export function numbersFrom(first: number, last: number) {
  return Array.from({ length: last - first + 1 }, (_, index) => first + index);
}

/** Sends "1", "2" and so on in one burst over one connection, and returns the acks. */
export async function sayMany(sender: TestUser, chatId: string, count: number) {
  const socket = await sender.connect();
  const acks = await Promise.all(
    numbersFrom(1, count).map((number) => socket.send({ chatId, text: String(number) })),
  );
  socket.close();
  return acks;
}
