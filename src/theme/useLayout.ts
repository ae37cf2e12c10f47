import { useWindowDimensions } from 'react-native';

const WIDE_FROM = 900;

export function useLayout() {
  const { width, height } = useWindowDimensions();
  return { width, height, wide: width >= WIDE_FROM };
}
