import type { ReactElement } from 'react';
import { Button, HStack } from '../../../components/ui';
import { t } from '../../../i18n';
import { useAsk } from '../../../services';
import { useHangCommand } from '../hooks/useHangActions';

export function InvitationAnswers({
  hangId,
  small,
}: {
  hangId: string;
  small?: boolean;
}): ReactElement {
  const ask = useAsk();
  const accept = useHangCommand(hangId, 'accept');
  const decline = useHangCommand(hangId, 'leave');

  return (
    <HStack wrap>
      <Button
        fill
        small={small}
        variant="neutral"
        label={t('hangs.cantMakeIt')}
        busy={decline.isPending}
        disabled={accept.isPending}
        onPress={() => ask('declineInvitation', { onYes: decline.mutate })}
      />
      <Button
        fill
        small={small}
        label={t('hangs.accept')}
        busy={accept.isPending}
        disabled={decline.isPending}
        onPress={accept.mutate}
      />
    </HStack>
  );
}
