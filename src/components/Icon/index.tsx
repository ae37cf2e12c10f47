import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import { FILLS, radius, useTheme, type ColorName, type Fill } from '../../theme';

interface IconProps {
  /** Import each from `lucide-react-native/icons/<name>`: Metro would bundle the whole index. */
  icon: LucideIcon;
  size?: number;
}

export const Icon = memo(function Icon({
  icon: Glyph,
  size = 20,
  color = 'text',
  filled,
}: IconProps & { color?: ColorName; filled?: boolean }) {
  const ink = useTheme().colors[color];
  return (
    <View aria-hidden>
      <Glyph size={size} color={ink} fill={filled ? ink : 'none'} />
    </View>
  );
});

export function IconDisc({ icon, size = 48, tone = 'gold' }: IconProps & { tone?: Fill }) {
  const { fill, on } = FILLS[tone];
  const backgroundColor = useTheme().colors[fill];
  return (
    <View style={[styles.disc, { width: size, height: size, backgroundColor }]}>
      <Icon icon={icon} size={Math.max(16, size / 2)} color={on} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: { borderRadius: radius.round, alignItems: 'center', justifyContent: 'center' },
});
