import type { Asker, Hang, HostDecision } from '@stoopside/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { Badge, Button, VStack, Group, HStack, PersonRow, Text } from '../../../../components/ui';
import { colors, space } from '../../../../core/theme';
import { t } from '../../../../i18n';
import type { DoubleTapGuard } from '../../../../services';
import { dotted } from '../../../../utils/words';
import { useDecision } from '../../hooks/useHostActions';

interface RequestCardProps {
  hang: Hang;
  asker: Asker;
  guard: DoubleTapGuard;
}

function describeCommonGround({ sharedCommunities, hangsTogether }: Asker): string {
  const communities = sharedCommunities.map((community) => community.name).join(', ');
  const met = hangsTogether > 0 && t('hosting.met', { count: hangsTogether });
  return dotted(communities || t('hosting.noSharedCommunity'), met);
}

export function RequestCard({ hang, asker, guard }: RequestCardProps): ReactElement {
  const deciding = useDecision(hang.id, asker.id);

  function decisionButton(decision: Exclude<HostDecision, 'remove'>): ReactElement {
    return (
      <Button
        fill
        small
        variant={decision === 'decline' ? 'neutral' : 'solid'}
        label={t(`hosting.${decision}`)}
        accessibilityLabel={t(`hosting.${decision}Name`, { name: asker.displayName })}
        busy={deciding.isPending && deciding.variables === decision}
        disabled={deciding.isPending && deciding.variables !== decision}
        onPress={() => guard(() => deciding.mutateAsync(decision))}
      />
    );
  }

  return (
    <Group>
      <VStack style={styles.card}>
        <PersonRow
          person={asker}
          metIn={{ hangId: hang.id }}
          detail={describeCommonGround(asker)}
          trailing={asker.inCrew && <Badge label={t('tabs.Crew')} />}
        />
        {asker.note !== null && (
          <Text variant="small" color={colors.textSecondary} style={styles.note}>
            {t('common.quoted', { text: asker.note })}
          </Text>
        )}
        <HStack wrap>
          {hang.can.decline && decisionButton('decline')}
          {hang.can.approve && decisionButton('approve')}
          {hang.can.waitlist && decisionButton('waitlist')}
        </HStack>
      </VStack>
    </Group>
  );
}

const styles = StyleSheet.create({
  card: { paddingBottom: space.md },
  note: { marginBottom: space.md },
});
