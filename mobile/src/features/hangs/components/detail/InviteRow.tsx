import type { Person } from '@stoopside/contract';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { LinkRow } from '../../../../components/ui';
import { t } from '../../../../i18n';
import { InvitePicker } from '../../../crew';
import { useInvite } from '../../hooks/useHostActions';

export function InviteRow({ hangId }: { hangId: string }): ReactElement {
  const [isPicking, setIsPicking] = useState(false);
  const invite = useInvite(hangId);

  function close(): void {
    setIsPicking(false);
    invite.reset();
  }

  function send(people: Person[]): void {
    if (people.length === 0) close();
    else invite.mutate(people, { onSuccess: close });
  }

  return (
    <>
      <LinkRow icon={UserPlus} title={t('crew.invite')} onPress={() => setIsPicking(true)} />
      {isPicking && (
        <InvitePicker
          hangId={hangId}
          busy={invite.isPending}
          problem={invite.error?.message}
          onConfirm={send}
          onClose={close}
        />
      )}
    </>
  );
}
