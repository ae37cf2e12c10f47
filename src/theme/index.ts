export * from './palette';
export * from './themeChoice';
export * from './themedStyles';
export * from './ThemeProvider';
export * from './tokens';
export * from './useLargeText';
export * from './useLayout';
export * from './useTextScale';
