import type { Arrival, Hang } from '@stoopside/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, VStack, Group, PersonRow, Section } from '../../../../components/ui';
import type { Tone } from '../../../../core/theme';
import { t } from '../../../../i18n';
import { describeHeadcount, isOver } from '../../wording';
import { RemoveButton } from './RemoveButton';

const ARRIVAL_TONES: Record<Arrival, Tone> = { on_my_way: 'blue', late: 'warning', here: 'good' };

export function GuestList({ hang }: { hang: Hang }): ReactElement {
  return (
    <Section title={describeHeadcount(hang)}>
      <Group>
        {hang.participants.map((guest) => {
          const isHost = guest.id === hang.hostId;
          const arrival = isOver(hang) ? null : guest.arrival;
          const badges = (
            <VStack gap="xs" style={styles.badges}>
              {isHost && <Badge label={t('hangs.host')} />}
              {arrival && (
                <Badge label={t(`hangs.arrivals.${arrival}`)} tone={ARRIVAL_TONES[arrival]} />
              )}
            </VStack>
          );
          return (
            <PersonRow key={guest.id} person={guest} metIn={{ hangId: hang.id }} trailing={badges}>
              {hang.can.remove && !isHost && (
                <RemoveButton hangId={hang.id} person={guest} removal="removeGuest" />
              )}
            </PersonRow>
          );
        })}
      </Group>
    </Section>
  );
}

const styles = StyleSheet.create({
  badges: { alignItems: 'flex-end' },
});
