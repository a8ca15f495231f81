import { SIGN_IN_CODE_LENGTH, tidyCode } from '@stoopside/contract';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import OtpTextInput from 'react-native-otp-textinput';
import { colors, radius } from '../../../core/theme';
import { t } from '../../../i18n';

interface CodeInputProps {
  value: string;
  isWrong: boolean;
  onChange: (code: string) => void;
}

/**
 * One cell holds the whole code. With six, the library keeps one digit of a pasted code and throws
 * on Backspace. Its own handler and length limit would refuse "123 456", so ours replace them.
 */
export function CodeInput({ value, isWrong, onChange }: CodeInputProps): ReactElement {
  return (
    <OtpTextInput
      inputCount={1}
      inputCellLength={SIGN_IN_CODE_LENGTH}
      maxLength={undefined}
      value={value}
      onChangeText={(text) =>
        onChange(tidyCode(text).replace(/\D/g, '').slice(0, SIGN_IN_CODE_LENGTH))
      }
      aria-label={t('auth.code')}
      autoFocus
      keyboardType="number-pad"
      autoComplete="one-time-code"
      tintColor={isWrong ? colors.danger : colors.primary}
      textInputStyle={styles.cell}
    />
  );
}

const styles = StyleSheet.create({
  cell: {
    flex: 1,
    height: 64,
    margin: 0,
    borderWidth: 1.5,
    borderBottomWidth: 1.5,
    borderRadius: radius.control,
    color: colors.text,
    fontSize: 28,
    letterSpacing: 12,
  },
});
