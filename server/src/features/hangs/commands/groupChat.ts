import type { Hang as HangReply } from '@stoopside/contract';
import type { Context } from '../../../context';
import { Chat } from '../../../db/models';
import { afterCommit } from '../../../db/transaction';
import { assertMay } from '../../../policies/hangActions';
import { listAdmissible } from '../../../policies/hangVisibility';
import { recordUpdates } from '../../updates/commands';
import type { HangLookup } from '../queries/visibleHangs';
import { changeHang } from './changeHang';
import { SEATED } from './liveEvents';
import { listUserIds } from './seats';

/** A host who opens the chat a second time gets the first one. */
export function openGroupChat(context: Context, lookup: HangLookup): Promise<HangReply> {
  return changeHang(context, lookup, async (hang, facts) => {
    if (facts.isHost && facts.hasChat) return null;
    assertMay('openChat', facts);

    const { id: chatId } = await Chat.create({
      kind: 'hang',
      hangId: hang.id,
      communityId: hang.communityId,
      createdAt: context.clock.now(),
    });
    await hang.update({ chatId });

    // In an expired hang, someone blocked or removed since still has a seat.
    const guestIds = await listAdmissible(context, hang, await listUserIds(hang, ['joined']));
    await recordUpdates(context, hang, { kind: 'chat_opened', to: guestIds, actorId: hang.hostId });
    afterCommit('emit a new chat', () => context.live.emit(guestIds, 'chat:changed', { chatId }));
    return SEATED;
  });
}
