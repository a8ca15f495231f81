import type { Hang } from '@stoopside/contract';
import Share from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { Button, IconButton, ScreenHeader } from '../../../../components/ui';
import { useStack } from '../../../../core/routes';
import { t } from '../../../../i18n';
import { useShareHang } from '../../hooks/useShareHang';
import { isOver } from '../../status';

export function HangHeader({ hang }: { hang: Hang }): ReactElement {
  const stack = useStack();
  const share = useShareHang(hang);
  return (
    <ScreenHeader>
      {!isOver(hang) && (
        <IconButton icon={Share} variant="link" label={t('common.share')} onPress={share} />
      )}
      {hang.can.edit && (
        <Button
          small
          variant="link"
          label={t('common.edit')}
          onPress={() => stack.navigate('EditHang', { hangId: hang.id })}
        />
      )}
    </ScreenHeader>
  );
}
