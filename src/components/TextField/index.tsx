import type { Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';
import { typeScale, useTheme } from '../../theme';
import { Field, useInputStyle, type FieldText } from '../Field';

interface TextFieldProps extends FieldText, TextInputProps {
  ref?: Ref<TextInput>;
}

export function TextField({ label, hint, error, style, ...input }: TextFieldProps) {
  const { colors, scheme } = useTheme();
  const look = [useInputStyle(error), input.multiline && styles.multiline, style];
  return (
    <Field label={label} hint={hint} error={error}>
      {aria => (
        <TextInput
          placeholderTextColor={colors.secondary}
          keyboardAppearance={scheme}
          style={look}
          {...aria}
          {...input}
        />
      )}
    </Field>
  );
}

const styles = StyleSheet.create({
  multiline: { minHeight: 98, lineHeight: typeScale.body.lineHeight, verticalAlign: 'top' },
});
