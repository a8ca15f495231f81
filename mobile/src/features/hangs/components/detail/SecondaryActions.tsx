/** The actions at the foot of a hang, which few people want and nobody should tap by mistake. */
import type { Hang } from '@stoopside/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Button, HStack } from '../../../../components/ui';
import { useStack } from '../../../../core/routes';
import { t } from '../../../../i18n';
import { useAsk } from '../../../../services';
import { useHangCommand } from '../../hooks/useHangAction';
import { useHostAgain } from '../../hooks/useHostAgain';
import { isOver } from '../../status';

const COMMANDS = {
  closeHang: 'close',
  leaveHang: 'leave',
  leaveWaitlist: 'leave',
  withdrawRequest: 'leave',
} as const;

interface AskFirstButtonProps {
  hangId: string;
  action: keyof typeof COMMANDS;
}

function AskFirstButton({ hangId, action }: AskFirstButtonProps): ReactElement {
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

function LeaveButton({ hang }: { hang: Hang }): ReactElement | null {
  const { id, myState, can } = hang;
  const decline = useHangCommand(id, 'leave');

  if (myState === 'joined') return <AskFirstButton hangId={id} action="leaveHang" />;
  if (myState === 'waitlisted') return <AskFirstButton hangId={id} action="leaveWaitlist" />;
  if (myState === 'requested') return <AskFirstButton hangId={id} action="withdrawRequest" />;
  // An invitation that can be accepted has its "Can't make it" beside Accept.
  if (can.accept) return null;
  return (
    <Button
      small
      variant="tertiary"
      label={t('hangs.cantMakeIt')}
      busy={decline.isPending}
      onPress={decline.mutate}
    />
  );
}

export function SecondaryActions({ hang }: { hang: Hang }): ReactElement {
  const { id, can } = hang;
  const stack = useStack();
  const hostAgain = useHostAgain(hang);
  const reopen = useHangCommand(id, 'reopen');

  return (
    <HStack wrap style={styles.actions}>
      {can.hostAgain && !isOver(hang) && (
        <Button small variant="tertiary" label={t('hangs.hostAgain')} onPress={hostAgain} />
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
      {can.cancel && (
        <Button
          small
          variant="tertiaryDanger"
          label={t('hangs.cancelHang')}
          onPress={() => stack.navigate('CancelHang', { hangId: id })}
        />
      )}
      {can.leave && <LeaveButton hang={hang} />}
    </HStack>
  );
}

const styles = StyleSheet.create({
  actions: { justifyContent: 'center' },
});
