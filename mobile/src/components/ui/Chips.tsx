import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { colors, radius, TOUCH_TARGET } from '../../core/theme';
import { HStack } from './Layout';
import { Tappable } from './Tappable';
import { Text } from './Text';

export interface ChoiceProps<Value> {
  options: readonly Value[];
  value: Value | undefined;
  labelOf: (option: Value) => string;
  onChange: (option: Value) => void;
}

export function Chips<Value>({
  options,
  value,
  labelOf,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  return (
    <HStack wrap role="radiogroup">
      {options.map((option) => {
        const checked = option === value;
        return (
          <Tappable
            key={labelOf(option)}
            role="radio"
            aria-checked={checked}
            onPress={() => onChange(option)}
            style={[styles.chip, checked && styles.checked]}
          >
            <Text variant="small" color={checked ? colors.onPrimary : colors.text}>
              {labelOf(option)}
            </Text>
          </Tappable>
        );
      })}
    </HStack>
  );
}

const styles = StyleSheet.create({
  chip: {
    minHeight: TOUCH_TARGET,
    minWidth: TOUCH_TARGET,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 13,
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: radius.round,
    backgroundColor: colors.surface,
  },
  checked: { borderColor: colors.primary, backgroundColor: colors.primary },
});
