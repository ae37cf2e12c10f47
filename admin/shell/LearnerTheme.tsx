import { CssBaseline, GlobalStyles } from '@mui/material';
import { useLayoutEffect, type PropsWithChildren } from 'react';
import { useTheme } from 'react-admin';
import { ThemeProvider, useThemeChoice } from '../../src/theme';

const STILL = {
  '@media (prefers-reduced-motion: reduce)': { '*': { transitionDuration: '0s !important' } },
};

/** Keeps the learner's components, which draw the previews, in the admin's light or dark. */
export function LearnerTheme({ children }: PropsWithChildren) {
  const [choice = 'light'] = useTheme();
  useLayoutEffect(() => useThemeChoice.setState({ choice }), [choice]);
  return (
    <ThemeProvider>
      <CssBaseline />
      <GlobalStyles styles={STILL} />
      {children}
    </ThemeProvider>
  );
}
