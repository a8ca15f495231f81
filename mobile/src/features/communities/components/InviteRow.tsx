import type { Invite } from '@stoopside/contract';
import Share from 'lucide-react-native/icons/share-2';
import type { ReactElement } from 'react';
import { Badge, Button, IconButton, Row } from '../../../components/ui';
import { showFailure } from '../../../core/toasts';
import { t } from '../../../i18n';
import { useAsk, useServices } from '../../../services';
import { dayAndTimeInline } from '../../../utils/time';
import { dotted } from '../../../utils/words';
import { useRevokeInvite } from '../hooks/useInvites';

interface InviteRowProps {
  invite: Invite;
  communityName: string;
  now: Date;
}

export function InviteRow({ invite, communityName, now }: InviteRowProps): ReactElement {
  const { device } = useServices();
  const ask = useAsk();
  const revoke = useRevokeInvite(invite);
  const { code, url, uses, maxUses, expiresAt } = invite;
  const hasExpired = expiresAt !== null && new Date(expiresAt) <= now;
  const status = invite.status === 'valid' && hasExpired ? 'expired' : invite.status;
  const usage =
    maxUses === null ? t('invites.uses', { count: uses }) : t('invites.usesOf', { uses, maxUses });

  if (status !== 'valid') {
    return (
      <Row
        title={code}
        detail={usage}
        trailing={
          <Badge tone="neutral" label={t(`invites.statuses.${status}`, { defaultValue: status })} />
        }
      />
    );
  }

  function share(): void {
    device.shareText(t('invites.shareText', { communityName, url })).catch(showFailure);
  }

  return (
    <Row
      title={code}
      detail={dotted(
        usage,
        expiresAt
          ? t('invites.expires', { when: dayAndTimeInline(expiresAt, now) })
          : t('invites.neverExpires'),
      )}
    >
      <Button
        small
        variant="tertiaryDanger"
        label={t('invites.revoke')}
        accessibilityLabel={t('invites.revokeCode', { code })}
        busy={revoke.isPending}
        onPress={() => ask('revokeInvite', { onYes: revoke.mutate })}
      />
      <IconButton
        icon={Share}
        variant="secondary"
        label={t('common.shareName', { name: code })}
        onPress={share}
      />
    </Row>
  );
}
