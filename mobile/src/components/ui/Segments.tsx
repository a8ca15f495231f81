import SegmentedControl from '@react-native-segmented-control/segmented-control';
import type { ReactElement } from 'react';
import { Platform, StyleSheet, useWindowDimensions } from 'react-native';
import { colors, TOUCH_TARGET } from '../../core/theme';
import type { ChoiceProps } from './Chips';

declare module '@react-native-segmented-control/segmented-control' {
  interface SegmentedControlProps {
    /** The library reads it, and its types leave it out. */
    testIDS?: string[];
  }
}

const FONT_SIZE = 13;
const MAX_FONT_SCALE = 1.15;

export function Segments<Value>({
  options,
  value,
  labelOf,
  onChange,
}: ChoiceProps<Value>): ReactElement {
  const labels = options.map(labelOf);
  // On Android the labels grow with the system's font size, and would wrap mid-word.
  const { fontScale } = useWindowDimensions();
  const fontSize =
    Platform.OS === 'android' ? FONT_SIZE * Math.min(1, MAX_FONT_SCALE / fontScale) : FONT_SIZE;

  function choose(label: string): void {
    const option = options[labels.indexOf(label)];
    if (option !== undefined) onChange(option);
  }

  return (
    <SegmentedControl
      values={labels}
      // Android speaks each segment's test id as its name.
      testIDS={labels}
      selectedIndex={options.findIndex((option) => option === value)}
      onValueChange={choose}
      appearance="light"
      // iOS would paint it as a square behind its own rounded track.
      backgroundColor={Platform.OS === 'ios' ? undefined : colors.track}
      fontStyle={{ fontSize, color: colors.text }}
      activeFontStyle={{ fontSize, color: colors.text, fontWeight: '600' }}
      style={styles.control}
    />
  );
}

const styles = StyleSheet.create({
  control: { height: TOUCH_TARGET },
});
