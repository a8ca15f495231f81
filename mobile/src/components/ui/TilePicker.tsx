import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { colors, radius, space, type TintedIcon } from '../../core/theme';
import type { ChoiceProps } from './Chips';
import { IconTile } from './IconTile';
import { Tappable } from './Tappable';
import { Text } from './Text';

interface TilePickerProps<Value extends string> extends ChoiceProps<Value> {
  iconOf: (option: Value) => TintedIcon;
}

export function TilePicker<Value extends string>({
  options,
  value,
  labelOf,
  iconOf,
  onChange,
}: TilePickerProps<Value>): ReactElement {
  return (
    <View role="radiogroup" style={styles.tiles}>
      {options.map((option) => {
        const checked = option === value;
        const { icon, tone } = iconOf(option);
        return (
          <Tappable
            key={option}
            role="radio"
            aria-checked={checked}
            onPress={() => onChange(option)}
            style={styles.option}
          >
            <View style={[styles.ring, checked && styles.checked]}>
              <IconTile icon={icon} tone={tone} size={52} />
            </View>
            <Text
              variant={checked ? 'tinyStrong' : 'tiny'}
              color={checked ? colors.text : colors.textSecondary}
              maxFontSizeMultiplier={1.3}
            >
              {labelOf(option)}
            </Text>
          </Tappable>
        );
      })}
    </View>
  );
}

const styles = StyleSheet.create({
  tiles: { flexDirection: 'row', justifyContent: 'space-between' },
  option: { alignItems: 'center', gap: space.xs },
  ring: { borderWidth: 2, borderColor: 'transparent', borderRadius: radius.panel },
  checked: { borderColor: colors.primary },
});
