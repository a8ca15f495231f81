import type { ReactElement } from 'react';
import { Switch } from 'react-native';
import { colors } from '../../../core/theme';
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
        aria-label={row.title}
        value={value}
        disabled={disabled}
        onValueChange={onChange}
        trackColor={{ true: colors.action, false: colors.strongBorder }}
        thumbColor={colors.surface}
      />
    </Row>
  );
}
