import { useEffect, useMemo } from 'react';
import { Animated, Easing } from 'react-native';
import { motion } from '../theme';
import { useReducedMotion } from './useReducedMotion';

/** Runs from 0 to 1 each time that it becomes `wanted`. Otherwise, and under reduced motion, it is 1. */
export function useEntrance(wanted = true) {
  const moves = !useReducedMotion() && wanted;
  const progress = useMemo(() => new Animated.Value(moves ? 0 : 1), [moves]);
  useEffect(() => {
    if (!moves) return;
    Animated.timing(progress, { ...motion, toValue: 1, easing: Easing.out(Easing.cubic) }).start();
  }, [moves, progress]);
  return progress;
}
