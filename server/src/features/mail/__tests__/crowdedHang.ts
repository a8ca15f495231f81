import { createHang, createUsers } from '@stoopside/dev/testing';
import { HangParticipant } from '../../../db/models';

/** Seats the guests directly: asking and approving so many through the API takes seconds. */
export async function createCrowdedHang(guestCount: number) {
  const { hang, host } = await createHang();
  const guests = await createUsers(guestCount);
  const seat = { hangId: hang.id, state: 'joined', updatedAt: new Date() };
  await HangParticipant.bulkCreate(
    guests.map(({ id }, index) => ({ ...seat, userId: id, turn: index + 2 })),
  );
  return { hang, host, guests };
}
