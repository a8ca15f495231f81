import { HANG_CAP } from '@stoopside/contract';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Field, Stepper } from '../../../../components/ui';
import { t } from '../../../../i18n';
import type { HangForm } from '../../hooks/useHangForm';

/** The step below the smallest cap stands for no limit at all. */
export function CapField({
  form,
  joinedCount,
}: {
  form: HangForm;
  joinedCount: number;
}): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name: 'cap' });
  const cap = field.value;
  const noLimit = Math.max(HANG_CAP.min, joinedCount) - 1;

  return (
    <Field error={fieldState.error?.message}>
      <Stepper
        title={t('hangForm.cap')}
        detail={cap ? t('hangForm.youAndOthers', { count: cap - 1 }) : t('hangForm.noLimit')}
        value={cap ?? noLimit}
        valueText={cap ? String(cap) : t('hangForm.any')}
        range={{ min: noLimit, max: HANG_CAP.max }}
        onChange={(value) => field.onChange(value === noLimit ? null : value)}
      />
    </Field>
  );
}
