import { useDeferredValue, useRef, useState, type ReactNode } from 'react';
import { Animated, StyleSheet } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from 'react-native-gesture-handler';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { motion, space } from '../../theme';
import { Badge } from '../Badge';

/** What a swipe to each side does. Its label shows on the card during the drag. */
export type Swipes = Record<'left' | 'right', { label: string; onSwipe: () => void }>;

interface SwipeableProps {
  swipes: Swipes | undefined;
  /** A browser ends a drag with a click; `wasDragged` tells that from a tap. */
  children: (wasDragged: () => boolean) => ReactNode;
}

const START_DISTANCE = 12;
const SWIPE_DISTANCE = 90;
/** A flick counts for the distance that it would cover in this time. */
const FLICK_SECONDS = 0.1;
const CLICK_LAG_MS = 50;

export function Swipeable({ swipes, children }: SwipeableProps) {
  const still = useReducedMotion();
  const [drag] = useState(() => new Animated.Value(0));
  const releasedAt = useRef(-Infinity);
  // The card turns first, and takes swipes a frame later.
  const armed = useDeferredValue(!!swipes) && !!swipes;

  const pan = usePanGesture({
    enabled: armed,
    disableReanimated: true,
    activeOffsetX: [-START_DISTANCE, START_DISTANCE],
    onUpdate: ({ translationX }) => drag.setValue(translationX),
    onDeactivate: ({ translationX, velocityX, canceled }) => {
      releasedAt.current = performance.now();
      const reach = (translationX + velocityX * FLICK_SECONDS) * Math.sign(translationX);
      const swiped = !canceled && reach >= SWIPE_DISTANCE;
      if (swiped || still) drag.setValue(0);
      else Animated.timing(drag, { ...motion, toValue: 0 }).start();
      if (swiped) swipes?.[translationX < 0 ? 'left' : 'right'].onSwipe();
    },
  });

  const rotate = drag.interpolate({
    inputRange: [0, SWIPE_DISTANCE],
    outputRange: ['0deg', '3deg'],
  });
  const fade = (outputRange: number[]) => ({
    opacity: drag.interpolate({
      inputRange: [-SWIPE_DISTANCE, 0, SWIPE_DISTANCE],
      outputRange,
      extrapolate: 'clamp',
    }),
  });

  // The root view is here, not around the app, so that the library loads with the cards.
  return (
    <GestureHandlerRootView style={styles.stage}>
      <GestureDetector gesture={pan} touchAction="pan-y">
        <Animated.View style={[styles.card, { transform: [{ translateX: drag }, { rotate }] }]}>
          {children(() => performance.now() - releasedAt.current < CLICK_LAG_MS)}
          {armed && (
            <>
              <Animated.View
                aria-hidden
                style={[styles.stamp, { right: space.md }, fade([1, 0, 0])]}
              >
                <Badge label={swipes.left.label} tone="danger" />
              </Animated.View>
              <Animated.View
                aria-hidden
                style={[styles.stamp, { left: space.md }, fade([0, 0, 1])]}
              >
                <Badge label={swipes.right.label} tone="success" />
              </Animated.View>
            </>
          )}
        </Animated.View>
      </GestureDetector>
    </GestureHandlerRootView>
  );
}

const styles = StyleSheet.create({
  stage: { flexGrow: 1, justifyContent: 'center' },
  card: { flexGrow: 0.6 },
  stamp: { position: 'absolute', top: space.md, pointerEvents: 'none' },
});
