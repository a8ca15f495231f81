import type { ReactElement } from 'react';
import { StyleSheet, Switch } from 'react-native';
import { colors, space } from '../../../core/theme';
import { Row, type RowProps } from './Row';

interface SwitchRowProps extends Pick<RowProps, 'title' | 'detail' | 'leading'> {
  value: boolean;
  disabled?: boolean;
  onChange: (value: boolean) => void;
}

export function SwitchRow({ value, disabled, onChange, ...row }: SwitchRowProps): ReactElement {
  return (
    <Row {...row}>
      <Switch
        // Switch does not translate aria-* props for the native side.
        accessibilityLabel={row.title}
        value={value}
        disabled={disabled}
        onValueChange={onChange}
        trackColor={{ true: colors.primary, false: colors.strongBorder }}
        thumbColor={colors.surface}
        style={styles.control}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  // On iOS a switch aligns itself to the top.
  control: { alignSelf: 'center', marginLeft: space.sm },
});
