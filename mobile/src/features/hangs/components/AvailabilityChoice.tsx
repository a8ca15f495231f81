import type { HangSummary } from '@stoopside/contract';
import type { ReactElement } from 'react';
import { ChoiceRow, Group } from '../../../components/ui';
import { isMe } from '../../../core/signIn';
import { t } from '../../../i18n';
import { dayAndTime } from '../../../utils/time';
import { useSetAvailability } from '../hooks/useGuestActions';
import { describeWhoCan } from '../wording';

interface AvailabilityChoiceProps {
  hang: HangSummary;
  now: Date;
  /** A card does not know this, and so leaves out "None of these work". */
  hasAnswered?: boolean;
}

/** The times on offer, for an invited guest to tick. Each tick is saved at once. */
export function AvailabilityChoice({
  hang,
  now,
  hasAnswered,
}: AvailabilityChoiceProps): ReactElement {
  const answer = useSetAvailability(hang.id);
  const options = hang.timeOptions ?? [];
  const saved = options
    .filter(({ people }) => people.some((person) => isMe(person.id)))
    .map((option) => option.startsAt);
  const ticked = answer.isPending ? answer.variables : saved;

  function toggle(time: string): void {
    const others = ticked.filter((other) => other !== time);
    answer.mutate(ticked.includes(time) ? others : [...others, time]);
  }

  return (
    <Group>
      {options.map((option) => (
        <ChoiceRow
          key={option.startsAt}
          role="checkbox"
          title={dayAndTime(option.startsAt, now)}
          detail={describeWhoCan(option)}
          checked={ticked.includes(option.startsAt)}
          onPress={() => toggle(option.startsAt)}
        />
      ))}
      {hasAnswered !== undefined && (
        <ChoiceRow
          role="checkbox"
          title={t('findTime.noneWork')}
          checked={(hasAnswered || answer.isPending) && ticked.length === 0}
          onPress={() => answer.mutate([])}
        />
      )}
    </Group>
  );
}
