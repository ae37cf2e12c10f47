import Search from 'lucide-react-native/icons/search';
import X from 'lucide-react-native/icons/x';
import { useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, TextInput, View } from 'react-native';
import { size, space, useTheme } from '../../theme';
import { useInputStyle } from '../Field';
import { Icon } from '../Icon';
import { IconButton } from '../IconButton';

export interface SearchFieldProps {
  /** Also its placeholder. */
  label: string;
  value: string;
  onChangeText: (text: string) => void;
}

export function SearchField({ label, value, onChangeText }: SearchFieldProps) {
  const { t } = useTranslation();
  const { colors, scheme } = useTheme();
  const input = useRef<TextInput>(null);
  const clear = () => {
    onChangeText('');
    input.current?.focus();
  };
  return (
    <View style={styles.box}>
      <TextInput
        ref={input}
        role="searchbox"
        aria-label={label}
        placeholder={label}
        placeholderTextColor={colors.secondary}
        keyboardAppearance={scheme}
        value={value}
        onChangeText={onChangeText}
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="search"
        maxLength={100}
        style={[useInputStyle(), { paddingHorizontal: size.target, backgroundColor: colors.card }]}
      />
      <View style={styles.lens}>
        <Icon icon={Search} color="secondary" />
      </View>
      {!!value && (
        <IconButton
          icon={X}
          label={t('common.field.clearSearch')}
          color="secondary"
          onPress={clear}
          style={styles.clear}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  box: { justifyContent: 'center' },
  lens: { position: 'absolute', left: space.row, pointerEvents: 'none' },
  clear: { position: 'absolute', right: 0 },
});
