import type { ReactElement } from 'react';
import { Button, HStack, Panel, Text, VStack } from '../../../../components/ui';
import { colors } from '../../../../core/theme';
import { t } from '../../../../i18n';
import { useAsk } from '../../../../services';
import { useHangCommand } from '../../hooks/useHangAction';

export function StillComing({ hangId }: { hangId: string }): ReactElement {
  const ask = useAsk();
  const confirm = useHangCommand(hangId, 'confirm');
  const leave = useHangCommand(hangId, 'leave');

  return (
    <Panel>
      <VStack>
        <Text role="heading" variant="row">
          {t('hangs.stillComing')}
        </Text>
        <Text variant="small" color={colors.textSecondary}>
          {t('hangs.stillComingHint')}
        </Text>
      </VStack>
      <HStack wrap>
        <Button
          fill
          small
          variant="neutral"
          label={t('hangs.cantMakeIt')}
          busy={leave.isPending}
          disabled={confirm.isPending}
          onPress={() => ask('leaveHang', { onYes: leave.mutate })}
        />
        <Button
          fill
          small
          variant="solid"
          label={t('hangs.confirm')}
          busy={confirm.isPending}
          disabled={leave.isPending}
          onPress={confirm.mutate}
        />
      </HStack>
    </Panel>
  );
}
