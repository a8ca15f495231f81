import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Chips, Field, Text } from '../../../../components/ui';
import { colors } from '../../../../core/theme';
import { t } from '../../../../i18n';
import { useNow } from '../../../../services';
import { dayAndTime } from '../../../../utils/time';
import type { HangForm } from '../../hooks/useHangForm';
import {
  followsClock,
  quickStartsAt,
  quickStartValue,
  resolveStart,
  type QuickStart,
} from '../../startTimes';
import { TimePicker } from './TimePicker';

type StartChoice = QuickStart | 'pick';

export function StartField({ form }: { form: HangForm }): ReactElement {
  const now = useNow();
  const { field, fieldState } = useController({ control: form.control, name: 'startsAt' });
  const start = resolveStart(field.value, now);
  // The time that the hang had, or that the host last picked. "Tomorrow" keeps its time of day.
  const [planned, setPlanned] = useState(followsClock(field.value) ? undefined : start);
  const [isPicking, setIsPicking] = useState(false);

  const quickStarts = quickStartsAt(now, planned);
  const matching = quickStarts.find((each) => quickStartValue(each, now, planned) === field.value);

  function setStart(value: string): void {
    field.onChange(value);
    void form.trigger('startsAt');
  }

  function pick(time: Date): void {
    setPlanned(time);
    setStart(time.toISOString());
  }

  function choose(choice: StartChoice): void {
    setIsPicking(choice === 'pick');
    if (choice !== 'pick') setStart(quickStartValue(choice, now, planned));
  }

  return (
    <Field label={t('hangForm.when')} error={fieldState.error?.message}>
      <Chips<StartChoice>
        options={[...quickStarts, 'pick']}
        value={isPicking ? 'pick' : (matching ?? 'pick')}
        labelOf={(choice) => t(`hangForm.starts.${choice}`)}
        onChange={choose}
      />
      <Text variant="smallStrong" color={colors.primary} accessibilityLiveRegion="polite">
        {dayAndTime(start, now)}
      </Text>
      {isPicking && (
        <TimePicker value={start} onChange={pick} onClose={() => setIsPicking(false)} />
      )}
    </Field>
  );
}
