import type { Hang } from '@stoopside/contract';
import type { ReactElement } from 'react';
import { Section, Text } from '../../../../components/ui';
import { tones } from '../../../../core/theme';
import { t } from '../../../../i18n';
import { AvailabilityChoice } from '../AvailabilityChoice';

export function GuestTimeOptions({ hang, now }: { hang: Hang; now: Date }): ReactElement {
  const hasAnswered = hang.myTimes !== null;
  return (
    <Section title={t('findTime.whenCanYou')}>
      <AvailabilityChoice hang={hang} now={now} hasAnswered={hasAnswered} />
      {hasAnswered && (
        <Text variant="caption" color={tones.good.ink}>
          {t('findTime.answerSaved', { host: hang.host.displayName })}
        </Text>
      )}
    </Section>
  );
}
