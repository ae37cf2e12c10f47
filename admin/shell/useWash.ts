import { useTheme } from '../../src/theme';

export function useWash(): string {
  const { band, wash, page } = useTheme().colors;
  return `linear-gradient(${band}, ${wash} 30%, ${page})`;
}
