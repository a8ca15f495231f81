import { GROUP_CHAT_MIN_PEOPLE, type Hang } from '@stoopside/contract';
import Check from 'lucide-react-native/icons/check';
import MessagesSquare from 'lucide-react-native/icons/messages-square';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import type { ReactElement } from 'react';
import { Button, Text } from '../../../../components/ui';
import { useStack } from '../../../../core/routes';
import { colors } from '../../../../core/theme';
import { t } from '../../../../i18n';
import type { DoubleTapGuard } from '../../../../services';
import { useAskToJoin } from '../../hooks/useGuestActions';
import { useHangCommand } from '../../hooks/useHangAction';
import { useHostAgain } from '../../hooks/useHostAgain';
import { isGoing, isOver } from '../../status';
import { InvitationAnswers } from '../InvitationAnswers';

function hasChatToOpen({ chatId, can }: Hang): boolean {
  return chatId !== null || can.openChat;
}

function AskButton({ hang }: { hang: Hang }): ReactElement {
  const askToJoin = useAskToJoin(hang.id);
  return <Button label={t('hangs.ask')} busy={askToJoin.isPending} onPress={askToJoin.mutate} />;
}

function GroupChatButton({ hang }: { hang: Hang }): ReactElement {
  const stack = useStack();
  const createChat = useHangCommand(hang.id, 'chat');
  const isReady = hasChatToOpen(hang);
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

function PastHangButtons({ hang }: { hang: Hang }): ReactElement {
  const hostAgain = useHostAgain(hang);
  return (
    <>
      {hang.can.hostAgain && (
        <Button
          variant={hasChatToOpen(hang) ? 'secondary' : 'primary'}
          icon={RotateCcw}
          label={t('hangs.hostAgain')}
          onPress={hostAgain}
        />
      )}
      {hasChatToOpen(hang) && <GroupChatButton hang={hang} />}
    </>
  );
}

/** What the screen's footer holds, or null if it has nothing for this viewer. */
export function primaryActionFor(hang: Hang, guard: DoubleTapGuard): ReactElement | null {
  if (isOver(hang)) {
    return hasChatToOpen(hang) || hang.can.hostAgain ? <PastHangButtons hang={hang} /> : null;
  }
  if (hang.can.accept) return <InvitationAnswers hang={hang} guard={guard} />;
  if (hang.can.ask) return <AskButton hang={hang} />;
  if (hang.myState === 'requested') {
    return <Button disabled icon={Check} label={t('hangs.requested')} />;
  }
  return isGoing(hang) ? <GroupChatButton hang={hang} /> : null;
}
