import { useEffect, useState } from 'react';
import { Animated, Easing } from 'react-native';
import { motion } from '../theme';
import { useReducedMotion } from './useReducedMotion';

/** Runs from 0 to 1 on mount. It starts at 1 when not `wanted`, or under reduced motion. */
export function useEntrance(wanted = true) {
  const moves = !useReducedMotion() && wanted;
  const [progress] = useState(() => new Animated.Value(moves ? 0 : 1));
  useEffect(() => {
    if (!moves) return;
    Animated.timing(progress, { ...motion, toValue: 1, easing: Easing.out(Easing.cubic) }).start();
  }, [moves, progress]);
  return progress;
}
