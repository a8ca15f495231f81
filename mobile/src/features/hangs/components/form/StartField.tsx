import { latestStart } from '@stoopside/contract';
import { useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Chips, Field, Text } from '../../../../components/ui';
import { colors } from '../../../../core/theme';
import { t } from '../../../../i18n';
import { useNow, useServices } from '../../../../services';
import { dayAndTime } from '../../../../utils/time';
import type { HangForm } from '../../hooks/useHangForm';
import { quickStartsAt, quickStartTime, type QuickStart } from '../../startTimes';

export type StartChoice = QuickStart | 'pick';

export function StartField({
  form,
  initialChoice,
}: {
  form: HangForm;
  initialChoice?: StartChoice;
}): ReactElement {
  const { clock, dialogs } = useServices().device;
  const now = useNow();
  const { field, fieldState } = useController({ control: form.control, name: 'startsAt' });
  const [choice, setChoice] = useState(initialChoice);
  const [isPicking, setIsPicking] = useState(false);

  function setStart(time: Date): void {
    field.onChange(time.toISOString());
    void form.trigger('startsAt');
  }

  function choose(option: StartChoice): void {
    setChoice(option);
    setIsPicking(option === 'pick');
    if (option !== 'pick') setStart(quickStartTime(option, clock.now()));
  }

  return (
    <Field label={t('hangForm.when')} error={fieldState.error?.message}>
      <Chips<StartChoice>
        options={[...quickStartsAt(now), 'pick']}
        value={choice}
        labelOf={(option) => t(`hangForm.starts.${option}`)}
        onChange={choose}
      />
      <Text variant="smallStrong" color={colors.action} aria-live="polite">
        {dayAndTime(field.value, now)}
      </Text>
      {isPicking && (
        <dialogs.DateTimePrompt
          value={new Date(field.value)}
          minimum={now}
          maximum={latestStart(now)}
          onChange={setStart}
          onClose={() => setIsPicking(false)}
        />
      )}
    </Field>
  );
}
