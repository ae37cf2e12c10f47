import type { LucideIcon } from 'lucide-react-native';
import { StyleSheet } from 'react-native';
import { FILLS, radius, space, useTheme, type Fill } from '../../theme';
import { Icon } from '../Icon';
import { Row } from '../Stack';
import { Text } from '../Text';

interface BadgeProps {
  label: string;
  tone?: Fill;
  icon?: LucideIcon;
}

export function Badge({ label, tone = 'neutral', icon }: BadgeProps) {
  const { fill, on } = FILLS[tone];
  const backgroundColor = useTheme().colors[fill];
  // The outer row keeps the badge from stretching across a column.
  return (
    <Row style={styles.holder}>
      <Row gap="xs" style={[styles.badge, { backgroundColor }]}>
        {icon && <Icon icon={icon} size={14} color={on} />}
        <Text variant="caption" weight="semiBold" color={on}>
          {label}
        </Text>
      </Row>
    </Row>
  );
}

const styles = StyleSheet.create({
  holder: { maxWidth: '100%' },
  badge: {
    flexShrink: 1,
    paddingHorizontal: space.sm,
    paddingVertical: space.xs,
    borderRadius: radius.badge,
  },
});
