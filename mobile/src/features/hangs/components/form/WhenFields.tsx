import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { SwitchRow, VStack } from '../../../../components/ui';
import { t } from '../../../../i18n';
import { useServices } from '../../../../services';
import type { HangForm } from '../../hooks/useHangForm';
import { firstTimeOptions } from '../../startTimes';
import { StartField } from './StartField';
import { TimeOptionsField } from './TimeOptionsField';

interface WhenFieldsProps {
  form: HangForm;
  canFindTime: boolean;
}

/** A new hang's start, or the times that it offers in place of one. */
export function WhenFields({ form, canFindTime }: WhenFieldsProps): ReactElement {
  const { clock } = useServices();
  const timeOptions = useController({ control: form.control, name: 'timeOptions' }).field;
  const isFindingTime = Boolean(timeOptions.value);

  function setFindingTime(isOn: boolean): void {
    timeOptions.onChange(isOn ? firstTimeOptions(form.getValues('startsAt'), clock.now()) : null);
  }

  return (
    <VStack>
      {isFindingTime ? <TimeOptionsField form={form} /> : <StartField form={form} />}
      {canFindTime && (
        <SwitchRow
          title={t('hangForm.findTime')}
          detail={t('hangForm.findTimeHint')}
          value={isFindingTime}
          onChange={setFindingTime}
        />
      )}
    </VStack>
  );
}
