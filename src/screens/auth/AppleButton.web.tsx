import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import appleLogo from 'simple-icons/icons/apple.svg';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { brand, size, space } from '../../theme';

/** Apple's white, outlined style, in both themes. */
export function AppleButton({ onPress }: { onPress: () => void }) {
  const { t } = useTranslation();
  return (
    <Touchable onPress={onPress} style={styles.button}>
      <img src={appleLogo} alt="" width={18} height={18} />
      <Text variant="strong" color="onGold">
        {t('auth.apple.button')}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    minHeight: size.control,
    borderWidth: 1,
    borderColor: brand.onGold,
    backgroundColor: brand.paper,
  },
});
