import type { Hang } from '@stoopside/contract';
import type { ReactElement } from 'react';
import { Button, Group, Row, Section } from '../../../../components/ui';
import { tones } from '../../../../core/theme';
import { t } from '../../../../i18n';
import { dayAndTime } from '../../../../utils/time';
import { dotted } from '../../../../utils/words';
import { usePickTime } from '../../hooks/useHostActions';
import { describeWhoCan } from '../../wording';

/** The times on offer and who can make each, for the host to pick one. */
export function HostTimeOptions({ hang, now }: { hang: Hang; now: Date }): ReactElement {
  const pick = usePickTime(hang.id);

  return (
    <Section title={t('findTime.pickOne')}>
      <Group>
        {hang.timeOptions?.map((option) => {
          const { startsAt } = option;
          const when = dayAndTime(startsAt, now);
          const isBest = startsAt === hang.bestTime;
          return (
            <Row
              key={startsAt}
              title={when}
              detail={dotted(isBest && t('findTime.best'), describeWhoCan(option))}
              detailColor={isBest ? tones.good.ink : undefined}
            >
              <Button
                small
                variant={isBest ? 'primary' : 'secondary'}
                label={t('findTime.pick')}
                accessibilityLabel={t('findTime.pickTime', { when })}
                busy={pick.isPending && pick.variables === startsAt}
                disabled={pick.isPending && pick.variables !== startsAt}
                onPress={() => pick.mutate(startsAt)}
              />
            </Row>
          );
        })}
      </Group>
    </Section>
  );
}
