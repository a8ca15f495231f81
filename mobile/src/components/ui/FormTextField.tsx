import { countCharacters, type Range } from '@stoopside/contract';
import { useState, type ReactElement } from 'react';
import { useController, type Control, type FieldValues, type Path } from 'react-hook-form';
import { StyleSheet, TextInput, View, type TextInputProps } from 'react-native';
import { colors, space, typography } from '../../core/theme';
import { Field, fieldBox } from './Field';
import { Text } from './Text';

interface FormTextFieldProps<Values extends FieldValues, Output> extends TextInputProps {
  control: Control<Values, unknown, Output>;
  name: Path<Values>;
  label: string;
  optional?: boolean;
  /** Shows a counter. Typing is never cut off, since `maxLength` would count an emoji as two. */
  limit?: Range;
}

export function FormTextField<Values extends FieldValues, Output>({
  control,
  name,
  label,
  optional,
  limit,
  ...input
}: FormTextFieldProps<Values, Output>): ReactElement {
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const [isFocused, setIsFocused] = useState(false);
  const text = typeof value === 'string' ? value : '';
  const count = countCharacters(text.trim());

  return (
    <Field label={label} optional={optional} error={fieldState.error?.message}>
      <View style={[fieldBox, isFocused && styles.focused, fieldState.invalid && styles.invalid]}>
        <TextInput
          ref={ref}
          aria-label={label}
          value={text}
          onChangeText={onChange}
          onFocus={() => setIsFocused(true)}
          onBlur={() => {
            setIsFocused(false);
            onBlur();
          }}
          placeholderTextColor={colors.textTertiary}
          style={[styles.input, input.multiline && styles.multiline]}
          {...input}
        />
        {limit && count > 0 && (
          <Text
            variant="caption"
            color={count > limit.max ? colors.danger : colors.textTertiary}
            style={[styles.counter, input.multiline && styles.lowCounter]}
          >
            {`${count}/${limit.max}`}
          </Text>
        )}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  input: {
    flex: 1,
    minWidth: 0,
    paddingVertical: space.md,
    fontSize: typography.body.fontSize,
    color: colors.text,
  },
  multiline: { minHeight: 72, textAlignVertical: 'top' },
  counter: { flexShrink: 0 },
  lowCounter: { alignSelf: 'flex-end', marginBottom: space.md },
});
