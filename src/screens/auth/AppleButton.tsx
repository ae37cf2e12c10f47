import { AppleButton as NativeButton } from '@invertase/react-native-apple-authentication';
import { StyleSheet } from 'react-native';
import { radius, size, useTheme } from '../../theme';

export function AppleButton({ onPress }: { onPress: () => void }) {
  const { scheme } = useTheme();
  return (
    <NativeButton
      buttonType={NativeButton.Type.SIGN_IN}
      buttonStyle={scheme === 'dark' ? NativeButton.Style.WHITE : NativeButton.Style.WHITE_OUTLINE}
      cornerRadius={radius.control}
      onPress={onPress}
      style={styles.button}
    />
  );
}

const styles = StyleSheet.create({ button: { width: '100%', height: size.control } });
