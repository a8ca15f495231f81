import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { LinkRow } from '../../../components/ui';
import { endSession, useAccount } from '../../../core/signIn';
import { t } from '../../../i18n';
import { useAsk } from '../../../services';

export function SignOutRow(): ReactElement {
  const ask = useAsk();
  return (
    <LinkRow
      icon={LogOut}
      title={t('settings.signOut')}
      detail={useAccount()?.email ?? undefined}
      onPress={() => ask('signOut', { onYes: endSession })}
    />
  );
}
