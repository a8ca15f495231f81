import Archive from 'lucide-react-native/icons/archive';
import Trash from 'lucide-react-native/icons/trash';
import type { ReactElement } from 'react';
import { Button, Screen, ScreenHeader, ScrollBody } from '../../../components/ui';
import { t } from '../../../i18n';
import { useAsk } from '../../../services';
import { Explanation } from '../components/Explanation';
import { useDeleteAccount } from '../hooks/useAccountActions';

export function DeleteAccountScreen(): ReactElement {
  const ask = useAsk();
  const deletion = useDeleteAccount();
  const button = (
    <Button
      variant="danger"
      label={t('deletion.action')}
      busy={deletion.isPending}
      onPress={() => ask('deleteAccount', { onYes: deletion.mutate })}
    />
  );

  return (
    <Screen header={<ScreenHeader title={t('deletion.title')} />} footer={button}>
      <ScrollBody>
        <Explanation icon={Trash} title={t('deletion.goes')} text={t('deletion.goesText')} />
        <Explanation icon={Archive} title={t('deletion.stays')} text={t('deletion.staysText')} />
      </ScrollBody>
    </Screen>
  );
}
