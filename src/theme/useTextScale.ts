import { useWindowDimensions } from 'react-native';

/** How many times its usual size the learner has made text. */
export const useTextScale = () => useWindowDimensions().fontScale;
