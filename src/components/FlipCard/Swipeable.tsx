import { useDeferredValue, useRef, useState, type ReactNode } from 'react';
import { Animated, StyleSheet } from 'react-native';
import {
  GestureDetector,
  GestureHandlerRootView,
  usePanGesture,
} from 'react-native-gesture-handler';
import useLatestCallback from 'use-latest-callback';
import { useReducedMotion } from '../../hooks/useReducedMotion';
import { motion, radius, space } from '../../theme';
import { Badge } from '../Badge';
import { steadyFrame } from '../steadyFrame';
import { Touchable } from '../Touchable';

type Side = 'left' | 'right';

/** What a swipe to each side does. Its label shows on the card during the drag. */
export type Swipes = Record<Side, { label: string; onSwipe: () => void }>;

interface SwipeableProps {
  swipes: Swipes | undefined;
  onTap: () => void;
  children: ReactNode;
}

interface StageProps extends Omit<SwipeableProps, 'swipes'> {
  /** Without labels it takes no swipes. */
  leftLabel?: string;
  rightLabel?: string;
  onSwipe: (side: Side) => void;
}

const START_DISTANCE = 12;
const SWIPE_DISTANCE = 90;
/** A flick counts for the distance that it would cover in this time. */
const FLICK_SECONDS = 0.1;
/** A browser ends a drag with a click, which is no tap. */
const CLICK_LAG_MS = 50;

export function Swipeable({ swipes, onTap, children }: SwipeableProps) {
  // The card turns first, and takes swipes a frame later.
  const armed = useDeferredValue(!!swipes) ? swipes : undefined;
  const swipe = useLatestCallback((side: Side) => swipes?.[side].onSwipe());
  const tap = useLatestCallback(onTap);
  return (
    <SteadyStage
      leftLabel={armed?.left.label}
      rightLabel={armed?.right.label}
      onSwipe={swipe}
      onTap={tap}
    >
      {children}
    </SteadyStage>
  );
}

const SteadyStage = steadyFrame(['children'], Stage);

function Stage({ leftLabel, rightLabel, onSwipe, onTap, children }: StageProps) {
  const still = useReducedMotion();
  const [drag] = useState(() => new Animated.Value(0));
  const releasedAt = useRef(-Infinity);
  const armed = !!leftLabel && !!rightLabel;
  const tapUnlessDragged = () => performance.now() - releasedAt.current < CLICK_LAG_MS || onTap();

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
      if (swiped) onSwipe(translationX < 0 ? 'left' : 'right');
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
          <Touchable guarded onPress={tapUnlessDragged} style={styles.target}>
            {children}
          </Touchable>
          {armed && (
            <>
              <Animated.View
                aria-hidden
                style={[styles.stamp, { right: space.md }, fade([1, 0, 0])]}
              >
                <Badge label={leftLabel} tone="danger" />
              </Animated.View>
              <Animated.View
                aria-hidden
                style={[styles.stamp, { left: space.md }, fade([0, 0, 1])]}
              >
                <Badge label={rightLabel} tone="success" />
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
  target: { flexGrow: 1, borderRadius: radius.card },
  stamp: { position: 'absolute', top: space.md, pointerEvents: 'none' },
});
