import type { Range } from '@stoopside/contract';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { t } from '../../i18n';
import { IconButton } from './IconButton';
import { Row } from './rows';
import { Text } from './Text';

interface StepperProps {
  title: string;
  detail: string;
  value: number;
  valueText: string;
  range: Range;
  step?: number;
  onChange: (value: number) => void;
}

export function Stepper({
  title,
  detail,
  value,
  valueText,
  range,
  step = 1,
  onChange,
}: StepperProps): ReactElement {
  return (
    <Row title={title} detail={detail}>
      <IconButton
        icon={Minus}
        variant="secondary"
        label={t('common.decrease', { name: title })}
        disabled={value <= range.min}
        onPress={() => onChange(Math.max(range.min, value - step))}
      />
      <Text variant="row" centered accessibilityLiveRegion="polite" style={styles.value}>
        {valueText}
      </Text>
      <IconButton
        icon={Plus}
        variant="secondary"
        label={t('common.increase', { name: title })}
        disabled={value >= range.max}
        onPress={() => onChange(Math.min(range.max, value + step))}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  value: { minWidth: 36, flexShrink: 0 },
});
