import type { Person } from '@stoopside/contract';
import type { ReactElement } from 'react';
import { Group, SwitchRow } from '../../../../components/ui';
import { t } from '../../../../i18n';
import { isAmong } from '../../../../utils/lists';
import { useEarlierGuests } from '../../../crew';
import { namesOf } from '../../wording';

interface SameGuestsSwitchProps {
  earlierId: string;
  invitees: Person[];
  onChange: (people: Person[]) => void;
}

/** Adds an earlier hang's guests to the invitees, or takes them off. Anyone else chosen stays. */
export function SameGuestsSwitch({
  earlierId,
  invitees,
  onChange,
}: SameGuestsSwitchProps): ReactElement | null {
  const guests = useEarlierGuests(earlierId);
  if (guests.length === 0) return null;

  const others = invitees.filter((person) => !isAmong(person, guests));
  return (
    <Group>
      <SwitchRow
        title={t('hangForm.inviteSameGuests')}
        detail={namesOf(guests)}
        value={guests.every((guest) => isAmong(guest, invitees))}
        onChange={(isOn) => onChange(isOn ? [...guests, ...others] : others)}
      />
    </Group>
  );
}
