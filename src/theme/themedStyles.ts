import { StyleSheet } from 'react-native';
import type { Colors } from './palette';
import { useTheme, type Theme } from './ThemeProvider';

/** Makes a `useStyles` hook. Its sheet is built on first use, once a theme. */
export function themedStyles<Sheet extends StyleSheet.NamedStyles<Sheet>>(
  build: (colors: Colors) => Sheet & StyleSheet.NamedStyles<Record<string, unknown>>,
) {
  const sheets: Partial<Record<Theme['scheme'], Sheet>> = {};
  return function useStyles(): Sheet {
    const { scheme, colors } = useTheme();
    return (sheets[scheme] ??= StyleSheet.create<Sheet>(build(colors)));
  };
}
