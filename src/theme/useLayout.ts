import { useWindowDimensions } from 'react-native';

const WIDE_FROM = 900;

export function useLayout() {
  const window = useWindowDimensions();
  return { ...window, wide: window.width >= WIDE_FROM };
}
