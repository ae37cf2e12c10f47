import { Animated, type ViewProps } from 'react-native';
import { useEntrance } from '../../hooks/useEntrance';

/** Swings its children to face the learner each time that they are `shown`. */
export function Turning({ shown, style, children }: ViewProps & { shown: boolean }) {
  const rotateY = useEntrance(shown).interpolate({
    inputRange: [0, 1],
    outputRange: ['-80deg', '0deg'],
  });
  return (
    <Animated.View style={[style, { transform: [{ perspective: 1600 }, { rotateY }] }]}>
      {children}
    </Animated.View>
  );
}
