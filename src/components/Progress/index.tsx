import { clamp } from 'es-toolkit';
import type { PropsWithChildren } from 'react';
import { memo } from 'react';
import { StyleSheet, View } from 'react-native';
import Svg, { Circle } from 'react-native-svg';
import { radius, useTextScale, useTheme, type ColorName } from '../../theme';

interface ProgressProps {
  /** Names it for a screen reader. */
  label: string;
  value: number;
  max?: number;
  color?: ColorName;
}

const percentOf = ({ value, max = 1 }: ProgressProps) =>
  max > 0 ? clamp((100 * value) / max, 0, 100) : 0;

const ariaOf = (progress: ProgressProps) =>
  ({
    accessible: true,
    role: 'progressbar',
    'aria-label': progress.label,
    'aria-valuemin': 0,
    'aria-valuemax': 100,
    'aria-valuenow': Math.round(percentOf(progress)),
  }) as const;

export const ProgressBar = memo(function ProgressBar({
  color = 'main',
  ...progress
}: ProgressProps) {
  const { colors } = useTheme();
  return (
    <View {...ariaOf(progress)} style={[styles.bar, { backgroundColor: colors.track }]}>
      <View
        style={[styles.bar, { width: `${percentOf(progress)}%`, backgroundColor: colors[color] }]}
      />
    </View>
  );
});

/** About this much of a ring is its text, and grows with it. */
const TEXT_SHARE = 0.65;

/** Children sit in its middle, and screen readers hear `label` in their place. */
export function ProgressRing({
  size: usualSize = 96,
  color = 'main',
  children,
  ...progress
}: PropsWithChildren<ProgressProps & { size?: number }>) {
  const { colors } = useTheme();
  const size = usualSize * (1 + TEXT_SHARE * (useTextScale() - 1));
  const strokeWidth = Math.max(4, Math.round(usualSize / 12));
  const circle = {
    cx: size / 2,
    cy: size / 2,
    r: (size - strokeWidth) / 2,
    strokeWidth,
    fill: 'none',
  };
  const around = 2 * Math.PI * circle.r;
  const drawn = (around * percentOf(progress)) / 100;
  return (
    <View {...ariaOf(progress)} style={[styles.ring, { width: size, height: size }]}>
      <View style={styles.fromTop}>
        <Svg width={size} height={size}>
          <Circle {...circle} stroke={colors.track} />
          {drawn > 0 && (
            <Circle
              {...circle}
              stroke={colors[color]}
              strokeLinecap="round"
              strokeDasharray={[drawn, around]}
            />
          )}
        </Svg>
      </View>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { height: 8, alignSelf: 'stretch', borderRadius: radius.round, overflow: 'hidden' },
  ring: { alignItems: 'center', justifyContent: 'center' },
  fromTop: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
