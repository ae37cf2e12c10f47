import { StatusBar } from 'react-native';
import type { Theme } from './ThemeProvider';

export function SystemChrome({ scheme }: Theme) {
  return <StatusBar barStyle={scheme === 'dark' ? 'light-content' : 'dark-content'} />;
}
