import { HANG_TYPES, TEXT_LIMITS, type HangType } from '@stoopside/contract';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { Field, FormTextField, TilePicker } from '../../../../components/ui';
import { hangIcon } from '../../../../core/theme';
import { t } from '../../../../i18n';
import type { HangForm } from '../../hooks/useHangForm';

interface TypeAndTitleFieldsProps {
  form: HangForm;
  /** The title follows the type, until the host writes their own. */
  suggestsTitle?: boolean;
}

export function TypeAndTitleFields({ form, suggestsTitle }: TypeAndTitleFieldsProps): ReactElement {
  const type = useController({ control: form.control, name: 'type' }).field;

  function chooseType(chosen: HangType): void {
    const title = form.getValues('title').trim();
    const isOwnTitle = title !== '' && title !== t(`hangForm.titles.${type.value}`);
    if (suggestsTitle && !isOwnTitle) {
      form.setValue('title', t(`hangForm.titles.${chosen}`), {
        shouldDirty: true,
        shouldValidate: true,
      });
    }
    type.onChange(chosen);
  }

  return (
    <>
      <Field label={t('hangForm.type')}>
        <TilePicker
          options={HANG_TYPES}
          iconOf={hangIcon}
          value={type.value}
          labelOf={(option) => t(`hangs.types.${option}`)}
          onChange={chooseType}
        />
      </Field>
      <FormTextField
        control={form.control}
        name="title"
        label={t('hangForm.title')}
        limit={TEXT_LIMITS.hangTitle}
        selectTextOnFocus
      />
    </>
  );
}
