/** The iOS date and time prompt, which sits in the form. */
import DateTimePicker from '@react-native-community/datetimepicker';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '../../../i18n';
import type { DateTimePromptProps } from '../types';

export function DateTimeWheels({
  value,
  minimum,
  maximum,
  onChange,
}: DateTimePromptProps): ReactElement {
  return (
    <DateTimePicker
      accessibilityLabel={t('device.dateAndTime')}
      mode="datetime"
      display="spinner"
      themeVariant="light"
      value={value}
      minimumDate={minimum}
      maximumDate={maximum}
      onValueChange={(_event, chosen) => onChange(chosen)}
      style={styles.wheels}
    />
  );
}

const styles = StyleSheet.create({
  wheels: { alignSelf: 'center' },
});
