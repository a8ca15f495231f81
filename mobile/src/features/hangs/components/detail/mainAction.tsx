import { GROUP_CHAT_MIN_PEOPLE, type Hang } from '@stoopside/contract';
import Check from 'lucide-react-native/icons/check';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import Repeat from 'lucide-react-native/icons/repeat';
import type { ReactElement } from 'react';
import { Button, Text } from '../../../../components/ui';
import { useStack } from '../../../../core/routes';
import { colors } from '../../../../core/theme';
import { t } from '../../../../i18n';
import { useAskToJoin, useHangCommand } from '../../hooks/useHangActions';
import { isOver } from '../../wording';
import { InvitationAnswers } from '../InvitationAnswers';

function AskButton({ hang }: { hang: Hang }): ReactElement {
  const askToJoin = useAskToJoin(hang.id);
  return <Button label={t('hangs.ask')} busy={askToJoin.isPending} onPress={askToJoin.mutate} />;
}

function GroupChatButton({ hang }: { hang: Hang }): ReactElement {
  const stack = useStack();
  const createChat = useHangCommand(hang.id, 'chat');
  const isReady = hang.chatId !== null || hang.can.openChat;
  const missing = GROUP_CHAT_MIN_PEOPLE - hang.joinedCount;

  function enter({ chatId }: Hang): void {
    if (chatId) stack.navigate('Chat', { chatId });
    else createChat.mutate(undefined, { onSuccess: enter });
  }

  return (
    <>
      {!isReady && (
        <Text variant="caption" color={colors.textTertiary} centered>
          {missing > 0 ? t('hangs.moreForChat', { count: missing }) : t('hangs.hostOpensChat')}
        </Text>
      )}
      <Button
        icon={MessagesSquare}
        label={t('hangs.openChat')}
        disabled={!isReady}
        busy={createChat.isPending}
        onPress={() => enter(hang)}
      />
    </>
  );
}

function Afterwards({ hang }: { hang: Hang }): ReactElement {
  const stack = useStack();
  return (
    <>
      {hang.can.hostAgain && (
        <Button
          variant={hang.chatId ? 'secondary' : 'primary'}
          icon={Repeat}
          label={t('hangs.hostAgain')}
          onPress={() => stack.navigate('CreateHang', { againFromId: hang.id })}
        />
      )}
      {hang.chatId !== null && <GroupChatButton hang={hang} />}
    </>
  );
}

/** What the screen's footer holds, or null if this viewer has nothing to do. */
export function mainActionFor(hang: Hang): ReactElement | null {
  if (isOver(hang)) {
    return hang.chatId !== null || hang.can.hostAgain ? <Afterwards hang={hang} /> : null;
  }
  if (hang.can.ask) return <AskButton hang={hang} />;
  if (hang.can.accept) return <InvitationAnswers hangId={hang.id} />;
  if (hang.myState === 'requested') {
    return <Button disabled icon={Check} label={t('hangs.requested')} />;
  }
  return hang.myState === 'joined' ? <GroupChatButton hang={hang} /> : null;
}
