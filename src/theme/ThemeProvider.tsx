import { createContext, useContext, type PropsWithChildren } from 'react';
import { useColorScheme } from 'react-native';
import { palettes, type Colors } from './palette';
import { SystemChrome } from './SystemChrome';
import { useThemeChoice } from './themeChoice';

export interface Theme {
  scheme: keyof typeof palettes;
  colors: Colors;
}

const LIGHT: Theme = { scheme: 'light', colors: palettes.light };
const DARK: Theme = { scheme: 'dark', colors: palettes.dark };
const ThemeContext = createContext(LIGHT);

export const useTheme = () => useContext(ThemeContext);

export function ThemeProvider({ children }: PropsWithChildren) {
  const choice = useThemeChoice(state => state.choice);
  const system = useColorScheme();
  const theme = (choice === 'system' ? system : choice) === 'dark' ? DARK : LIGHT;
  return (
    <ThemeContext value={theme}>
      <SystemChrome {...theme} />
      {children}
    </ThemeContext>
  );
}

/** Cream and gold stay bright in the dark theme, so whatever sits on them keeps the light one. */
export function OnBright({ children }: PropsWithChildren) {
  return <ThemeContext value={LIGHT}>{children}</ThemeContext>;
}
