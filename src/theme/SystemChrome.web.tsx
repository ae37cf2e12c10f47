import { useLayoutEffect } from 'react';
import type { Theme } from './ThemeProvider';

/** Themes what the browser draws: its toolbar, scroll bars, pickers and focus ring. */
export function SystemChrome({ scheme, colors }: Theme) {
  useLayoutEffect(() => {
    const { style } = document.documentElement;
    style.setProperty('color-scheme', scheme);
    style.setProperty('--page', colors.page);
    style.setProperty('--focus', colors.focus);
  }, [scheme, colors]);
  return <meta name="theme-color" content={colors.band} />;
}
