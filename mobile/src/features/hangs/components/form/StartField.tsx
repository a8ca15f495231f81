import { latestStart } from '@stoopside/contract';
import { useEffect, useState, type ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Keyboard } from 'react-native';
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
  const { dialogs } = useServices().device;
  const now = useNow();
  const { field, fieldState } = useController({ control: form.control, name: 'startsAt' });
  const [choice, setChoice] = useState(initialChoice);
  const [isPicking, setIsPicking] = useState(false);

  // These two choices follow the clock, or "Now" would have passed by the time of posting.
  useEffect(() => {
    if (choice === 'now' || choice === 'inAnHour') {
      form.setValue('startsAt', quickStartTime(choice, now).toISOString());
    }
  }, [form, choice, now]);

  function setStart(time: Date): void {
    field.onChange(time.toISOString());
    void form.trigger('startsAt');
  }

  function choose(option: StartChoice): void {
    setChoice(option);
    setIsPicking(option === 'pick');
    // The keyboard would cover the wheels that iOS shows in the form.
    if (option === 'pick') Keyboard.dismiss();
    else setStart(quickStartTime(option, now));
  }

  return (
    <Field label={t('hangForm.when')} error={fieldState.error?.message}>
      <Chips<StartChoice>
        options={[...quickStartsAt(now), 'pick']}
        value={choice}
        labelOf={(option) => t(`hangForm.starts.${option}`)}
        onChange={choose}
      />
      <Text variant="smallStrong" color={colors.primary} accessibilityLiveRegion="polite">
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
