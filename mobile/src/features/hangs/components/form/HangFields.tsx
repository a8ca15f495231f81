import { HANG_TYPES, TEXT_LIMITS, type HangType } from '@stoopside/contract';
import type { ReactElement, ReactNode } from 'react';
import { useController } from 'react-hook-form';
import { VStack, Field, FormTextField, SwitchRow, TilePicker } from '../../../../components/ui';
import { hangIcon } from '../../../../core/theme';
import { t } from '../../../../i18n';
import type { HangForm } from '../../hooks/useHangForm';
import { CapField } from './CapField';
import { StartField, type StartChoice } from './StartField';

interface HangFieldsProps {
  form: HangForm;
  initialStart?: StartChoice;
  joinedCount?: number;
  /** These two are chosen only when posting. */
  communityField?: ReactNode;
  inviteesField?: ReactNode;
}

export function HangFields({
  form,
  initialStart,
  joinedCount = 1,
  communityField,
  inviteesField,
}: HangFieldsProps): ReactElement {
  const { control } = form;
  const type = useController({ control, name: 'type' }).field;
  const showNearby = useController({ control, name: 'showNearby' }).field;

  function chooseType(chosen: HangType): void {
    const title = form.getValues('title').trim();
    const isHostsOwnTitle = title !== '' && title !== t(`hangForm.titles.${type.value}`);
    if (!isHostsOwnTitle) {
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
        control={control}
        name="title"
        label={t('hangForm.title')}
        limit={TEXT_LIMITS.hangTitle}
        selectTextOnFocus
      />
      <StartField form={form} initialChoice={initialStart} />
      {communityField}
      <FormTextField
        control={control}
        name="placeText"
        label={t('hangForm.place')}
        placeholder={t('hangForm.placeHint')}
        limit={TEXT_LIMITS.placeText}
        optional
      />
      <FormTextField
        control={control}
        name="note"
        label={t('hangForm.note')}
        placeholder={t('hangForm.noteHint')}
        limit={TEXT_LIMITS.hangNote}
        optional
        multiline
      />
      <VStack>
        <CapField form={form} joinedCount={joinedCount} />
        <SwitchRow
          title={t('hangForm.showNearby')}
          detail={t('hangForm.showNearbyHint')}
          value={showNearby.value ?? true}
          onChange={showNearby.onChange}
        />
        {inviteesField}
      </VStack>
    </>
  );
}
