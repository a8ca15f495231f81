import type { Hang as HangReply } from '@stoopside/contract';
import type { Context } from '../../../context';
import { Chat } from '../../../db/models';
import { afterCommit } from '../../../db/transaction';
import { assertMay } from '../../../policies/hangActions';
import { recordUpdates } from '../../updates/commands';
import type { Visit } from '../queries/detail';
import { changeHang } from './changeHang';
import { listUserIds } from './seats';

/** A host who opens the chat a second time gets the first one. */
export function openGroupChat(context: Context, visit: Visit): Promise<HangReply> {
  return changeHang(context, visit, 'people', async (hang, standing) => {
    if (standing.isHost && standing.hasChat) return;
    assertMay('openChat', standing);

    const { id: chatId } = await Chat.create({
      kind: 'hang',
      hangId: hang.id,
      communityId: hang.communityId,
      createdAt: context.clock.now(),
    });
    await hang.update({ chatId });

    const guestIds = await listUserIds(hang, ['joined']);
    await recordUpdates(context, hang, { kind: 'chat_opened', to: guestIds, actorId: hang.hostId });
    afterCommit('announce a new chat', () =>
      context.live.emit(guestIds, 'chat:changed', { chatId }),
    );
  });
}
