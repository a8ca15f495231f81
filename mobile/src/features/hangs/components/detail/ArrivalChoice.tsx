import { ARRIVALS, type Hang } from '@stoopside/contract';
import type { ReactElement } from 'react';
import { Chips, Section } from '../../../../components/ui';
import { isMe } from '../../../../core/signIn';
import { t } from '../../../../i18n';
import { useSetArrival } from '../../hooks/useGuestActions';

/** A second tap on the chosen one clears it. */
export function ArrivalChoice({ hang }: { hang: Hang }): ReactElement {
  const setArrival = useSetArrival(hang.id);
  const saved = hang.participants.find((guest) => isMe(guest.id))?.arrival;
  const shown = setArrival.isPending ? setArrival.variables : saved;

  return (
    <Section title={t('hangs.tellTheOthers')}>
      <Chips
        options={ARRIVALS}
        value={shown ?? undefined}
        labelOf={(arrival) => t(`hangs.arrivals.${arrival}`)}
        onChange={(arrival) => setArrival.mutate(arrival === shown ? null : arrival)}
      />
    </Section>
  );
}
