import Check from 'lucide-react-native/icons/check';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius } from '../../../core/theme';
import { Row, type RowProps } from './Row';

interface ChoiceRowProps extends Pick<RowProps, 'title' | 'detail' | 'detailColor' | 'leading'> {
  /** A radio is one of several; checkboxes can be chosen together. */
  role?: 'radio' | 'checkbox';
  checked: boolean;
  onPress: () => void;
}

export function ChoiceRow({ role = 'radio', checked, ...row }: ChoiceRowProps): ReactElement {
  const mark = (
    <View style={[styles.mark, role === 'radio' && styles.round, checked && styles.checked]}>
      {checked && <Check size={16} strokeWidth={3} color={colors.onPrimary} />}
    </View>
  );
  return <Row {...row} role={role} aria-checked={checked} trailing={mark} />;
}

const styles = StyleSheet.create({
  mark: {
    width: 24,
    height: 24,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1.5,
    borderColor: colors.textTertiary,
    borderRadius: radius.badge,
  },
  round: { borderRadius: radius.round },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
});
