export * from './palette';
export * from './themeChoice';
export * from './themedStyles';
export * from './ThemeProvider';
export * from './tokens';
export * from './useLayout';
