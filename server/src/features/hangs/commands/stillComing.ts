/** "Still coming?": a day before the start, guests who took their seat long ago are asked. */
import type { Hang as HangReply } from '@stoopside/contract';
import type { Context } from '../../../context';
import { Hang, HangParticipant } from '../../../db/models';
import { selectRows } from '../../../db/sql';
import { inTransaction } from '../../../db/transaction';
import { assertMay } from '../../../policies/hangActions';
import { hangRepeats, hangUpcoming } from '../../../policies/hangStates';
import { recordUpdates } from '../../updates/commands';
import type { HangLookup } from '../queries/visibleHangs';
import { changeHang } from './changeHang';
import { emitHangChanged } from './liveEvents';
import { findParticipant } from './seats';

const GUESTS_PER_RUN = 1000;

function lockGuestsToAsk(context: Context): Promise<{ hangId: string; userId: string }[]> {
  return selectRows(
    context.db,
    `SELECT p.hang_id AS "hangId", p.user_id AS "userId"
     FROM hangs h JOIN hang_participants p ON p.hang_id = h.id
     WHERE ${hangUpcoming('h', '$now')} AND NOT ${hangRepeats('h')}
       AND h.starts_at BETWEEN $now AND $now::timestamptz + interval '24 hours'
       AND p.state = 'joined' AND p.user_id <> h.host_id AND p.confirmation IS NULL
       AND p.updated_at < h.starts_at - interval '48 hours'
     LIMIT ${GUESTS_PER_RUN}
     FOR NO KEY UPDATE SKIP LOCKED`,
    { now: context.clock.now() },
  );
}

export function askWhoIsStillComing(context: Context): Promise<void> {
  return inTransaction(context, async () => {
    const guests = await lockGuestsToAsk(context);
    const hangs = await Hang.findAll({ where: { id: guests.map(({ hangId }) => hangId) } });

    for (const hang of hangs) {
      const userIds = guests.filter(({ hangId }) => hangId === hang.id).map(({ userId }) => userId);
      await HangParticipant.update(
        { confirmation: 'asked' },
        { where: { hangId: hang.id, userId: userIds } },
      );
      await recordUpdates(context, hang, { kind: 'still_coming', to: userIds });
      emitHangChanged(context, hang, { userIds });
    }
  });
}

export function confirmComing(context: Context, lookup: HangLookup): Promise<HangReply> {
  return changeHang(context, lookup, async (hang, facts) => {
    const participant = await findParticipant(hang, lookup.userId);
    if (participant?.confirmation === 'confirmed') return null;
    assertMay('confirm', facts);

    await participant?.update({ confirmation: 'confirmed' });
    return { userIds: [lookup.userId] };
  });
}
