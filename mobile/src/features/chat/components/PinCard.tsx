import type { Message } from '@stoopside/contract';
import PinOff from 'lucide-react-native/icons/pin-off';
import type { ReactElement } from 'react';
import { HStack, IconButton, Panel, Text, VStack } from '../../../components/ui';
import { colors } from '../../../core/theme';
import { t } from '../../../i18n';
import { useNow } from '../../../services';
import { rowStamp } from '../../../utils/time';
import { dotted } from '../../../utils/words';
import { FileRow } from '../../files';
import { useSetPinned } from '../hooks/usePins';
import { MessageText } from './MessageText';

interface PinCardProps {
  message: Message;
  canUnpin: boolean;
}

export function PinCard({ message, canUnpin }: PinCardProps): ReactElement {
  const now = useNow();
  const setPinned = useSetPinned(message);
  return (
    <Panel>
      <HStack>
        <VStack fill>
          <Text variant="caption" color={colors.textTertiary}>
            {dotted(message.sender.displayName, rowStamp(message.createdAt, now))}
          </Text>
        </VStack>
        {canUnpin && (
          <IconButton
            icon={PinOff}
            label={t('chat.unpin')}
            busy={setPinned.isPending}
            onPress={() => setPinned.mutate(false)}
          />
        )}
      </HStack>
      {message.attachment && <FileRow message={message} />}
      <MessageText text={message.text} />
      {!message.text && !message.attachment && (
        <Text color={colors.textTertiary}>{t('chat.messageUnavailable')}</Text>
      )}
    </Panel>
  );
}
