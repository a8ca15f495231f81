import LogOut from 'lucide-react-native/icons/log-out';
import type { ReactElement } from 'react';
import { LinkRow } from '../../../components/ui';
import { useAccount } from '../../../core/signIn';
import { t } from '../../../i18n';
import { useAsk } from '../../../services';
import { useSignOut } from '../hooks/useAccountActions';

export function SignOutRow(): ReactElement {
  const ask = useAsk();
  const signOut = useSignOut();
  return (
    <LinkRow
      icon={LogOut}
      title={t('settings.signOut')}
      detail={useAccount()?.email ?? undefined}
      busy={signOut.isPending}
      onPress={() => ask('signOut', { onYes: signOut.mutate })}
    />
  );
}
