import type { HangSummary } from '@stoopside/contract';
import type { ReactElement } from 'react';
import { Button, HStack } from '../../../components/ui';
import { t } from '../../../i18n';
import type { DoubleTapGuard } from '../../../services';
import { useAcceptInvitation } from '../hooks/useGuestActions';
import { useHangCommand } from '../hooks/useHangAction';

interface InvitationAnswersProps {
  hang: HangSummary;
  guard: DoubleTapGuard;
  small?: boolean;
}

/** Someone who has said no keeps Accept, so that they can change their mind. */
export function InvitationAnswers({ hang, guard, small }: InvitationAnswersProps): ReactElement {
  const accept = useAcceptInvitation(hang.id);
  const decline = useHangCommand(hang.id, 'leave');

  return (
    <HStack wrap>
      {hang.can.leave && (
        <Button
          fill
          small={small}
          variant="neutral"
          label={t('hangs.cantMakeIt')}
          busy={decline.isPending}
          disabled={accept.isPending}
          onPress={() => guard(decline.mutateAsync)}
        />
      )}
      <Button
        fill
        small={small}
        label={t('hangs.accept')}
        busy={accept.isPending}
        disabled={decline.isPending}
        onPress={() => guard(accept.mutateAsync)}
      />
    </HStack>
  );
}
