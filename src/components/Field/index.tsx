import X from 'lucide-react-native/icons/x';
import { useId, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { fonts, radius, size, space, typeScale, useTheme } from '../../theme';
import { IconButton } from '../IconButton';
import { InlineError } from '../InlineError';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';

export interface FieldText {
  label: string;
  hint?: string;
  error?: string;
}

interface InputAria {
  'aria-label': string;
  'aria-invalid': boolean;
  'aria-describedby': string | undefined;
}

interface FieldProps extends FieldText {
  onClear?: () => void;
  children: (aria: InputAria) => ReactNode;
}

/** The label above an input, and its hint or error below. */
export function Field({ label, hint, error, onClear, children }: FieldProps) {
  const { t } = useTranslation();
  const id = useId();
  const noteId = error || hint ? id : undefined;
  return (
    <Stack gap="sm">
      <Text variant="label">{label}</Text>
      <Row gap="xs">
        <Stack grow>
          {children({ 'aria-label': label, 'aria-invalid': !!error, 'aria-describedby': noteId })}
        </Stack>
        {onClear && (
          <IconButton
            icon={X}
            label={t('common.field.clear', { label })}
            color="secondary"
            onPress={onClear}
          />
        )}
      </Row>
      {!!noteId && (
        <View id={noteId}>
          {error ? (
            <InlineError message={error} />
          ) : (
            <Text variant="small" color="secondary">
              {hint}
            </Text>
          )}
        </View>
      )}
    </Stack>
  );
}

/** Holds only what React Native and CSS read alike, since the browser's own inputs take it too. */
export function useInputStyle(error?: string) {
  const { colors } = useTheme();
  return {
    boxSizing: 'border-box',
    width: '100%',
    minHeight: size.control,
    padding: space.row,
    borderRadius: radius.control,
    borderWidth: 1,
    borderStyle: 'solid',
    borderColor: error ? colors.danger : colors.edge,
    backgroundColor: colors.input,
    color: colors.text,
    fontFamily: fonts.regular,
    fontSize: typeScale.body.fontSize,
  } as const;
}
