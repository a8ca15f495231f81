import type { Attachment, Message } from '@stoopside/contract';
import { setStringAsync } from 'expo-clipboard';
import Copy from 'lucide-react-native/icons/copy';
import Flag from 'lucide-react-native/icons/flag';
import Share from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { VStack, LinkRow, Sheet } from '../../../components/ui';
import { useStack } from '../../../core/routes';
import { isMe } from '../../../core/signIn';
import { showFailure } from '../../../core/toasts';
import { t } from '../../../i18n';
import { useOpenableFile } from '../../files';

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
  onClose,
}: {
  message: Message;
  onClose: () => void;
}): ReactElement {
  const stack = useStack();
  const { attachment, sender, text } = message;

  function copy(words: string): void {
    onClose();
    setStringAsync(words).catch(showFailure);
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
        {!isMe(sender.id) && (
          <LinkRow destructive icon={Flag} title={t('safety.reportMessage')} onPress={report} />
        )}
      </VStack>
    </Sheet>
  );
}
