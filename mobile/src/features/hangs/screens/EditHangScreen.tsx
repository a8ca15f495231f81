import type { ReactElement } from 'react';
import { WaitingScreen } from '../../../components/ui';
import type { ScreenProps } from '../../../core/routes';
import { t } from '../../../i18n';
import { EditHangForm } from '../components/form/EditHangForm';
import { useWholeHang } from '../hooks/useHang';

export function EditHangScreen({ route, navigation }: ScreenProps<'EditHang'>): ReactElement {
  const source = useWholeHang(route.params.hangId);
  if (!source.data) return <WaitingScreen title={t('hangForm.edit')} source={source} />;
  return <EditHangForm hang={source.data} onSaved={() => navigation.goBack()} />;
}
