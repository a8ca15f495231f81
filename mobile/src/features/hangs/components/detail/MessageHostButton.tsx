import MessageCircle from 'lucide-react-native/icons/message-circle';
import type { ReactElement } from 'react';
import { Button } from '../../../../components/ui';
import { t } from '../../../../i18n';
import { useOpenDirectChat } from '../../../chat';

export function MessageHostButton({ hostId }: { hostId: string }): ReactElement {
  const openChat = useOpenDirectChat(hostId);
  return (
    <Button
      variant="secondary"
      icon={MessageCircle}
      label={t('hangs.messageHost')}
      busy={openChat.isPending}
      onPress={openChat.mutate}
    />
  );
}
