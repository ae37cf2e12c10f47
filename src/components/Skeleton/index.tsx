import { range } from 'es-toolkit';
import { useEffect, useState, type PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { Animated, View, type DimensionValue } from 'react-native';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { motion, radius, space, useTheme } from '../../theme';
import { Card } from '../Card';
import { Row, Stack } from '../Stack';

const PULSE_MS = 1500;

interface BoneProps {
  width?: DimensionValue;
  height?: number;
  round?: boolean;
}

export function Bone({ width = '100%', height = 14, round }: BoneProps) {
  const backgroundColor = useTheme().colors.track;
  return (
    <View
      style={{
        width,
        height,
        backgroundColor,
        borderRadius: round ? radius.round : radius.control,
      }}
    />
  );
}

/** Pulses while content loads: `rows` list rows, or your own arrangement of `Bone`s. */
export function Skeleton({ rows = 4, children }: PropsWithChildren<{ rows?: number }>) {
  const { t } = useTranslation();
  const still = useReducedMotion();
  const [beat] = useState(() => new Animated.Value(0));

  useEffect(() => {
    if (still) return;
    const pulse = Animated.loop(
      Animated.timing(beat, { ...motion, toValue: 1, duration: PULSE_MS, isInteraction: false }),
    );
    pulse.start();
    return () => pulse.stop();
  }, [beat, still]);

  const opacity = beat.interpolate({ inputRange: [0, 0.5, 1], outputRange: [1, 0.55, 1] });
  return (
    <Animated.View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      style={{ opacity, gap: space.row }}
    >
      {children ??
        range(rows).map(row => (
          <Card key={row}>
            <Row>
              <Bone width={48} height={48} round />
              <Stack gap="sm" grow>
                <Bone width="70%" />
                <Bone width="40%" />
              </Stack>
            </Row>
          </Card>
        ))}
    </Animated.View>
  );
}
