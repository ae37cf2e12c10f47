import { Text } from '../../../components/Text';
import { useLayout } from '../../../theme';

/** A narrow window is most likely a phone's browser, which has no keys to press. */
export function KeyHint({ hint }: { hint: string }) {
  return (
    useLayout().wide && (
      <Text variant="caption" color="secondary" center>
        {hint}
      </Text>
    )
  );
}
