import type { Person } from '@stoopside/contract';
import UserPlus from 'lucide-react-native/icons/user-plus';
import { useState, type ReactElement } from 'react';
import { LinkRow } from '../../../../components/ui';
import { t } from '../../../../i18n';
import { InvitePicker } from '../../../crew';

interface InviteesFieldProps {
  invitees: Person[];
  startsOpen: boolean;
  onChange: (people: Person[]) => void;
}

export function namesOf(people: Person[]): string {
  return people.map((person) => person.displayName).join(', ');
}

export function InviteesField({
  invitees,
  startsOpen,
  onChange,
}: InviteesFieldProps): ReactElement {
  const [isPicking, setIsPicking] = useState(startsOpen);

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
