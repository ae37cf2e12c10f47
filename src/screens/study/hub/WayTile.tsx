import type { LucideIcon } from 'lucide-react-native';
import { Card } from '../../../components/Card';
import { IconDisc } from '../../../components/Icon';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { space, useTextScale } from '../../../theme';

/** Room for "Flashcards". Where two tiles would have less, they stack. */
const NARROWEST_WORDS = 90;

interface WayTileProps {
  icon: LucideIcon;
  title: string;
  hint: string;
  onPress: () => void;
}

export function WayTile({ icon, title, hint, onPress }: WayTileProps) {
  const minWidth = NARROWEST_WORDS * useTextScale() + 2 * space.md;
  return (
    <Card onPress={onPress} style={{ flexGrow: 1, flexBasis: '40%', minWidth }}>
      <IconDisc icon={icon} tone="ink" size={44} />
      <Stack gap="xs">
        <Text variant="strong">{title}</Text>
        <Text variant="small" color="secondary">
          {hint}
        </Text>
      </Stack>
    </Card>
  );
}
