/** "Tell guests": the host's word to everyone with a seat or an invitation. */
import type { Created, Hang as HangReply, NewAnnouncement } from '@stoopside/contract';
import type { Context } from '../../../context';
import { HangAnnouncement } from '../../../db/models';
import { assertMay } from '../../../policies/hangActions';
import { recordUpdates } from '../../updates/commands';
import type { HangLookup } from '../queries/visibleHangs';
import { changeHang } from './changeHang';
import { spendEdit } from './editing';
import { SEATED_OR_INVITED } from './liveEvents';
import { listUserIds } from './seats';

async function wasSent(hangId: string, clientId?: string): Promise<boolean> {
  return (
    clientId !== undefined && (await HangAnnouncement.count({ where: { hangId, clientId } })) > 0
  );
}

export async function tellGuests(
  context: Context,
  lookup: HangLookup,
  { text, clientId }: NewAnnouncement,
): Promise<Created<HangReply>> {
  const { hangId } = lookup;
  let isRepeat = await wasSent(hangId, clientId);
  if (!isRepeat) await spendEdit(context, lookup);

  const created = await changeHang(context, lookup, async (hang, facts) => {
    // Another try may have got the lock first.
    isRepeat = facts.isHost && (await wasSent(hangId, clientId));
    if (isRepeat) return null;
    assertMay('announce', facts);

    await HangAnnouncement.create({ hangId, clientId, text, createdAt: context.clock.now() });
    const to = await listUserIds(hang, ['joined', 'invited']);
    await recordUpdates(context, hang, { kind: 'announced', to, actorId: hang.hostId, text });
    return SEATED_OR_INVITED;
  });
  return { created, isRepeat };
}
