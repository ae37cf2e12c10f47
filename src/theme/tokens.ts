import { Platform } from 'react-native';

export const space = { xs: 4, sm: 8, row: 12, md: 16, lg: 24, xl: 32, xxl: 48 };
export const radius = { badge: 4, control: 8, row: 12, card: 16, bar: 20, round: 999 };
export const size = { target: 44, control: 48, tabBar: 70, reading: 720, broad: 1040 };

export const shadow = {
  card: '0 2px 4px rgba(0, 0, 0, 0.08)',
  floating: '0 4px 16px rgba(0, 0, 0, 0.16)',
};

const face = (weight: string) =>
  Platform.select({ web: `Metropolis-${weight}, sans-serif`, default: `Metropolis-${weight}` });

/** Each weight is a family of its own, so never set `fontWeight`. */
export const fonts = {
  regular: face('Regular'),
  medium: face('Medium'),
  semiBold: face('SemiBold'),
  bold: face('Bold'),
};

export const typeScale = {
  display: { fontFamily: fonts.bold, fontSize: 32, lineHeight: 40 },
  title: { fontFamily: fonts.bold, fontSize: 24, lineHeight: 32 },
  subtitle: { fontFamily: fonts.semiBold, fontSize: 20, lineHeight: 28 },
  section: { fontFamily: fonts.bold, fontSize: 18, lineHeight: 26 },
  strong: { fontFamily: fonts.semiBold, fontSize: 16, lineHeight: 24 },
  body: { fontFamily: fonts.regular, fontSize: 16, lineHeight: 24 },
  label: { fontFamily: fonts.medium, fontSize: 14, lineHeight: 20 },
  small: { fontFamily: fonts.regular, fontSize: 14, lineHeight: 20 },
  caption: { fontFamily: fonts.medium, fontSize: 12, lineHeight: 16 },
};

/** Spread into an `Animated.timing` config. */
export const motion = { duration: 220, useNativeDriver: Platform.OS !== 'web' };
