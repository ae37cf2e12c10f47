import SendHorizontal from 'lucide-react-native/icons/send-horizontal';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput } from 'react-native';
import { useStore } from 'zustand';
import { COACH_LIMITS } from '../../../../core/wire/coach';
import { useInputStyle } from '../../../components/Field';
import { IconButton } from '../../../components/IconButton';
import { InlineError } from '../../../components/InlineError';
import { Row } from '../../../components/Stack';
import { size, space, useTheme } from '../../../theme';
import { composerProps } from './keyboard';
import type { Asking } from './useAsking';

export function Composer({ asking: { draft, say, pending } }: { asking: Asking }) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const typed = useStore(draft);
  const text = typed.trim();
  const limit = COACH_LIMITS.textLength;
  const error =
    text.length > limit ? t('coach.tooLong', { limit, length: text.length }) : undefined;
  const ready = !!text && !error && !pending;
  const send = () => ready && say(text, true);
  const { style, ...platform } = composerProps(send);
  return (
    <>
      {!!error && <InlineError message={error} />}
      <Row gap="sm" align="flex-end">
        <TextInput
          multiline
          aria-label={t('coach.input')}
          aria-invalid={!!error}
          placeholder={t('coach.placeholder')}
          placeholderTextColor={colors.secondary}
          keyboardAppearance={scheme}
          value={typed}
          onChangeText={next => draft.setState(next)}
          style={[useInputStyle(error), styles.pill, style]}
          {...platform}
        />
        <IconButton
          icon={SendHorizontal}
          tone="main"
          label={t('coach.send')}
          disabled={!ready}
          onPress={send}
          style={styles.send}
        />
      </Row>
    </>
  );
}

const styles = StyleSheet.create({
  pill: {
    flex: 1,
    maxHeight: 3 * size.control,
    paddingHorizontal: space.md,
    lineHeight: 22,
    borderRadius: size.control / 2,
  },
  send: { minHeight: size.control },
});
