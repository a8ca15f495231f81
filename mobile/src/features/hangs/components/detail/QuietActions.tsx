/** The actions at the foot of a hang, which few people want and nobody should tap by mistake. */
import type { Hang } from '@stoopside/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, HStack } from '../../../../components/ui';
import { useStack } from '../../../../core/routes';
import { t } from '../../../../i18n';
import { useAsk } from '../../../../services';
import { useHangCommand } from '../../hooks/useHangActions';
import { isOver } from '../../wording';

const COMMANDS = {
  closeHang: 'close',
  cancelHang: 'cancel',
  leaveHang: 'leave',
  leaveWaitlist: 'leave',
  withdrawRequest: 'leave',
} as const;

function AskFirstButton({
  hangId,
  action,
}: {
  hangId: string;
  action: keyof typeof COMMANDS;
}): ReactElement {
  const ask = useAsk();
  const command = useHangCommand(hangId, COMMANDS[action]);
  return (
    <Button
      small
      variant={action === 'closeHang' ? 'tertiary' : 'tertiaryDanger'}
      label={t(`hangs.${action}`)}
      busy={command.isPending}
      onPress={() => ask(action, { onYes: command.mutate })}
    />
  );
}

export function QuietActions({ hang }: { hang: Hang }): ReactElement {
  const { id, can, myState } = hang;
  const stack = useStack();
  const reopen = useHangCommand(id, 'reopen');

  return (
    <HStack wrap style={styles.actions}>
      {can.hostAgain && !isOver(hang) && (
        <Button
          small
          variant="tertiary"
          label={t('hangs.hostAgain')}
          onPress={() => stack.navigate('CreateHang', { againFromId: id })}
        />
      )}
      {can.reopen && (
        <Button
          small
          variant="link"
          label={t('hangs.reopenHang')}
          busy={reopen.isPending}
          onPress={reopen.mutate}
        />
      )}
      {can.close && <AskFirstButton hangId={id} action="closeHang" />}
      {can.cancel && <AskFirstButton hangId={id} action="cancelHang" />}
      {can.leave && myState === 'joined' && <AskFirstButton hangId={id} action="leaveHang" />}
      {can.leave && myState === 'waitlisted' && (
        <AskFirstButton hangId={id} action="leaveWaitlist" />
      )}
      {can.leave && myState === 'requested' && (
        <AskFirstButton hangId={id} action="withdrawRequest" />
      )}
    </HStack>
  );
}

const styles = StyleSheet.create({
  actions: { justifyContent: 'center' },
});
