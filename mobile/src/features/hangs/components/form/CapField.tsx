import { HANG_CAP } from '@stoopside/contract';
import type { ReactElement } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet, View } from 'react-native';
import { Button, Field, Stepper, VStack } from '../../../../components/ui';
import { t } from '../../../../i18n';
import type { HangForm } from '../../hooks/useHangForm';

interface CapFieldProps {
  form: HangForm;
  joinedCount?: number;
}

export function CapField({ form, joinedCount = 1 }: CapFieldProps): ReactElement {
  const { field, fieldState } = useController({ control: form.control, name: 'cap' });
  const cap = field.value;
  const lowest = Math.max(HANG_CAP.min, joinedCount);

  return (
    <Field error={fieldState.error?.message}>
      <VStack>
        <Stepper
          title={t('hangForm.cap')}
          detail={cap ? t('hangForm.youAndOthers', { count: cap - 1 }) : t('hangForm.noLimit')}
          // With no limit, the first step up is to the lowest cap.
          value={cap ?? lowest - 1}
          valueText={cap ? String(cap) : t('hangForm.any')}
          range={{ min: lowest, max: HANG_CAP.max }}
          onChange={field.onChange}
        />
        {Boolean(cap) && (
          <View style={styles.noLimit}>
            <Button
              small
              variant="link"
              label={t('hangForm.noLimit')}
              onPress={() => field.onChange(null)}
            />
          </View>
        )}
      </VStack>
    </Field>
  );
}

const styles = StyleSheet.create({
  noLimit: { alignSelf: 'flex-end' },
});
