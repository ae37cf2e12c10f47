import type { LucideIcon } from 'lucide-react-native';
import { useMemo, type PropsWithChildren, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { space, useTheme } from '../../theme';
import { Announced } from '../Announced';
import { Icon } from '../Icon';
import { Row } from '../Stack';
import { Text } from '../Text';

const LOOKS = {
  warning: { fill: 'orange', on: 'onGold' },
  danger: { fill: 'danger', on: 'onMain' },
} as const;

interface StatusStripProps extends PropsWithChildren {
  visible: boolean;
  tone: keyof typeof LOOKS;
  icon: LucideIcon;
  message: string;
  /** Follows the message, and is not read out each time it changes. */
  detail?: ReactNode;
}

/** Wraps the app. While the strip shows it clears the status bar, so the pages below need not. */
export function StatusStrip({ visible, tone, icon, message, detail, children }: StatusStripProps) {
  const { fill, on } = LOOKS[tone];
  const backgroundColor = useTheme().colors[fill];
  const insets = useSafeAreaInsets();
  const remaining = useMemo(() => (visible ? { ...insets, top: 0 } : insets), [insets, visible]);
  return (
    <>
      {visible && (
        <View style={{ backgroundColor, paddingTop: insets.top }}>
          <Row wrap gap="xs" justify="center" style={styles.line}>
            <Announced message={message} style={styles.message}>
              <Row gap="sm">
                <Icon icon={icon} size={14} color={on} />
                <Text variant="caption" weight="semiBold" color={on}>
                  {message}
                </Text>
              </Row>
            </Announced>
            {detail}
          </Row>
        </View>
      )}
      <SafeAreaInsetsContext value={remaining}>{children}</SafeAreaInsetsContext>
    </>
  );
}

const styles = StyleSheet.create({
  line: { paddingHorizontal: space.sm, paddingVertical: space.xs },
  message: { flexShrink: 1 },
});
