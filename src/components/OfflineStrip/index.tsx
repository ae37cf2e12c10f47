import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useMemo, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { brand, space } from '../../theme';
import { Announced } from '../Announced';
import { Icon } from '../Icon';
import { Row } from '../Stack';
import { Text } from '../Text';

/** Wraps the app. While the strip shows it clears the status bar, so the pages below need not. */
export function OfflineStrip({ visible, children }: PropsWithChildren<{ visible: boolean }>) {
  const { t } = useTranslation();
  const insets = useSafeAreaInsets();
  const remaining = useMemo(() => (visible ? { ...insets, top: 0 } : insets), [insets, visible]);
  const message = t('common.offline.strip');
  return (
    <>
      {visible && (
        <Announced message={message} style={[styles.strip, { paddingTop: insets.top }]}>
          <Row gap="sm" justify="center" style={styles.line}>
            <Icon icon={WifiOff} size={14} color="onGold" />
            <Text variant="caption" weight="semiBold" color="onGold">
              {message}
            </Text>
          </Row>
        </Announced>
      )}
      <SafeAreaInsetsContext value={remaining}>{children}</SafeAreaInsetsContext>
    </>
  );
}

const styles = StyleSheet.create({
  strip: { backgroundColor: brand.orange },
  line: { paddingHorizontal: space.md, paddingVertical: space.xs },
});
