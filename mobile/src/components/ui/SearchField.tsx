import { TEXT_LIMITS } from '@stoopside/contract';
import Search from 'lucide-react-native/icons/search';
import type { ReactElement } from 'react';
import { StyleSheet, TextInput } from 'react-native';
import { colors, radius, space, TOUCH_TARGET, typography } from '../../core/theme';
import { HStack } from './Layout';

interface SearchFieldProps {
  label: string;
  value: string;
  onChange: (text: string) => void;
}

export function SearchField({ label, value, onChange }: SearchFieldProps): ReactElement {
  return (
    <HStack style={styles.box}>
      <Search size={18} color={colors.textTertiary} />
      <TextInput
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.textTertiary}
        value={value}
        onChangeText={onChange}
        maxLength={TEXT_LIMITS.search.max}
        autoCorrect={false}
        returnKeyType="search"
        clearButtonMode="while-editing"
        style={styles.input}
      />
    </HStack>
  );
}

const styles = StyleSheet.create({
  box: {
    paddingHorizontal: space.md,
    borderRadius: radius.control,
    backgroundColor: colors.subtle,
  },
  input: {
    flex: 1,
    minWidth: 0,
    minHeight: TOUCH_TARGET,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
});
