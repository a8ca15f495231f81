import { isHome, type Attachment, type Chat, type Message } from '@stoopside/contract';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Flag from 'lucide-react-native/icons/flag';
import Forward from 'lucide-react-native/icons/forward';
import Pin from 'lucide-react-native/icons/pin';
import PinOff from 'lucide-react-native/icons/pin-off';
import Share from 'lucide-react-native/icons/share-2';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { LinkRow, Sheet, VStack } from '../../../components/ui';
import { useStack } from '../../../core/routes';
import { isMe } from '../../../core/signIn';
import { showFailure } from '../../../core/toasts';
import { t } from '../../../i18n';
import { useAsk } from '../../../services';
import { useOpenableFile } from '../../files';
import { useDeleteMessage } from '../hooks/useHistory';
import { useSetPinned } from '../hooks/usePins';

interface MessageActionsProps {
  message: Message;
  /** Until it has loaded, only what everyone may do is offered. */
  chat: Chat | undefined;
  isPinned: boolean;
  onClose: () => void;
}

function ShareRow({
  attachment,
  onChosen,
}: {
  attachment: Attachment;
  onChosen: () => void;
}): ReactElement {
  const file = useOpenableFile(attachment);

  function share(): void {
    onChosen();
    file.share();
  }

  return <LinkRow icon={Share} title={t('common.share')} onPress={share} />;
}

/** What a long press on a message offers. */
export function MessageActions({
  message,
  chat,
  isPinned,
  onClose,
}: MessageActionsProps): ReactElement {
  const stack = useStack();
  const ask = useAsk();
  const setPinned = useSetPinned(message);
  const deleteMessage = useDeleteMessage(message);
  const { attachment, deleted, sender, text } = message;
  const isMine = isMe(sender.id);
  const canPin = !deleted && chat?.can.pin;
  const canDelete = !deleted && (isMine || chat?.can.deleteAny);

  function copy(words: string): void {
    onClose();
    setStringAsync(words).catch(showFailure);
  }

  function sendAgain(file: Attachment): void {
    onClose();
    stack.navigate('ChooseChat', { file });
  }

  function pin(): void {
    onClose();
    const isInHome = chat?.community && isHome(chat.community.placeType);
    if (isInHome) ask('pinInHome', { destructive: false, onYes: () => setPinned.mutate(true) });
    else setPinned.mutate(true);
  }

  function unpin(): void {
    onClose();
    setPinned.mutate(false);
  }

  function askToDelete(): void {
    onClose();
    ask('deleteMessage', { onYes: deleteMessage.mutate });
  }

  function report(): void {
    onClose();
    stack.navigate('Report', { targetUserId: sender.id, messageId: message.id });
  }

  return (
    <Sheet
      title={attachment?.name ?? t('chat.messageFrom', { name: sender.displayName })}
      onClose={onClose}
    >
      <VStack>
        {text !== null && <LinkRow icon={Copy} title={t('chat.copy')} onPress={() => copy(text)} />}
        {attachment && <ShareRow attachment={attachment} onChosen={onClose} />}
        {attachment && isMine && (
          <LinkRow
            icon={Forward}
            title={t('files.sendToChat')}
            onPress={() => sendAgain(attachment)}
          />
        )}
        {canPin && !isPinned && <LinkRow icon={Pin} title={t('chat.pin')} onPress={pin} />}
        {canPin && isPinned && <LinkRow icon={PinOff} title={t('chat.unpin')} onPress={unpin} />}
        {canDelete && (
          <LinkRow destructive icon={Trash} title={t('chat.deleteMessage')} onPress={askToDelete} />
        )}
        {!isMine && (
          <LinkRow destructive icon={Flag} title={t('safety.reportMessage')} onPress={report} />
        )}
      </VStack>
    </Sheet>
  );
}
