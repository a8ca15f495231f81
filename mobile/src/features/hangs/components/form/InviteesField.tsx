import type { Person } from '@stoopside/contract';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { LinkRow } from '../../../../components/ui';
import { t } from '../../../../i18n';
import { InvitePicker } from '../../../crew';
import { namesOf } from '../../wording';

interface InviteesFieldProps {
  invitees: Person[];
  onChange: (people: Person[]) => void;
}

export function InviteesField({ invitees, onChange }: InviteesFieldProps): ReactElement {
  const [isPicking, setIsPicking] = useState(false);

  function confirm(people: Person[]): void {
    onChange(people);
    setIsPicking(false);
  }

  return (
    <>
      <LinkRow
        icon={UserPlus}
        title={t('crew.invite')}
        detail={namesOf(invitees) || t('hangForm.inviteHint')}
        onPress={() => setIsPicking(true)}
      />
      {isPicking && (
        <InvitePicker
          initiallyChosen={invitees}
          onConfirm={confirm}
          onClose={() => setIsPicking(false)}
        />
      )}
    </>
  );
}
