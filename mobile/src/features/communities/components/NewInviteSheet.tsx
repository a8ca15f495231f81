import { DAY_MS } from '@stoopside/contract';
import { useState, type ReactElement } from 'react';
import { Button, Chips, Field, Sheet } from '../../../components/ui';
import { t } from '../../../i18n';
import { useServices } from '../../../services';
import { useCreateInvite } from '../hooks/useInvites';

const LIFETIMES_IN_DAYS = [null, 1, 7, 30];
const USE_LIMITS = [null, 1, 5, 25, 100];

export function NewInviteSheet({
  communityId,
  onClose,
}: {
  communityId: string;
  onClose: () => void;
}): ReactElement {
  const { clock } = useServices().device;
  const create = useCreateInvite(communityId);
  const [days, setDays] = useState<number | null>(null);
  const [maxUses, setMaxUses] = useState<number | null>(null);

  function submit(): void {
    const expiresAt =
      days === null ? null : new Date(clock.now().getTime() + days * DAY_MS).toISOString();
    create.mutate({ expiresAt, maxUses }, { onSuccess: onClose });
  }

  return (
    <Sheet title={t('invites.new')} onClose={onClose}>
      <Field label={t('invites.expiry')}>
        <Chips
          options={LIFETIMES_IN_DAYS}
          value={days}
          labelOf={(count) => (count ? t('invites.days', { count }) : t('invites.never'))}
          onChange={setDays}
        />
      </Field>
      <Field label={t('invites.maxUses')}>
        <Chips
          options={USE_LIMITS}
          value={maxUses}
          labelOf={(count) => (count ? String(count) : t('invites.noLimit'))}
          onChange={setMaxUses}
        />
      </Field>
      <Button label={t('invites.create')} busy={create.isPending} onPress={submit} />
    </Sheet>
  );
}
