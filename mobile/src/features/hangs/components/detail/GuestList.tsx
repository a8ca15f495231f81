import { ARRIVALS, type Arrival, type GuestDetail, type Hang } from '@stoopside/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, Group, PersonRow, Section, VStack } from '../../../../components/ui';
import type { Tone } from '../../../../core/theme';
import { t } from '../../../../i18n';
import { isOver } from '../../status';
import { describeHeadcount } from '../../wording';
import { RemoveButton } from './RemoveButton';

const ARRIVAL_TONES: Record<Arrival, Tone> = { on_my_way: 'blue', late: 'warning', here: 'good' };

/** The latest that a guest has said about turning up. */
function AttendanceBadge({ guest }: { guest: GuestDetail }): ReactElement | null {
  const { arrival, confirmation } = guest;
  // A newer server may send an arrival that this app does not know.
  if (arrival && ARRIVALS.includes(arrival)) {
    return <Badge label={t(`hangs.arrivals.${arrival}`)} tone={ARRIVAL_TONES[arrival]} />;
  }
  return confirmation === 'confirmed' ? <Badge label={t('hosting.confirmed')} tone="good" /> : null;
}

function GuestRow({ hang, guest }: { hang: Hang; guest: GuestDetail }): ReactElement {
  const isHost = guest.id === hang.hostId;
  const badges = (
    <VStack gap="xs" style={styles.badges}>
      {isHost && <Badge label={t('hangs.host')} />}
      {!isOver(hang) && <AttendanceBadge guest={guest} />}
    </VStack>
  );

  return (
    <PersonRow
      person={guest}
      metIn={{ hangId: hang.id }}
      detail={guest.note ? t('common.quoted', { text: guest.note }) : undefined}
      trailing={badges}
    >
      {hang.can.remove && !isHost && (
        <RemoveButton hangId={hang.id} person={guest} removal="removeGuest" />
      )}
    </PersonRow>
  );
}

export function GuestList({ hang }: { hang: Hang }): ReactElement {
  return (
    <Section title={describeHeadcount(hang)}>
      <Group>
        {hang.participants.map((guest) => (
          <GuestRow key={guest.id} hang={hang} guest={guest} />
        ))}
      </Group>
    </Section>
  );
}

const styles = StyleSheet.create({
  badges: { alignItems: 'flex-end' },
});
