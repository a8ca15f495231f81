import Bell from 'lucide-react-native/icons/bell';
import type { ReactElement } from 'react';
import { IconButton } from '../../../components/ui';
import { useStack } from '../../../core/routes';
import { t } from '../../../i18n';
import { withUnread } from '../../../utils/words';
import { useUpdates } from '../hooks/useUpdates';

export function UpdatesBell(): ReactElement {
  const stack = useStack();
  const { unreadCount } = useUpdates();
  return (
    <IconButton
      icon={Bell}
      variant="surface"
      label={withUnread(t('updates.title'), unreadCount)}
      count={unreadCount}
      onPress={() => stack.navigate('Updates')}
    />
  );
}
