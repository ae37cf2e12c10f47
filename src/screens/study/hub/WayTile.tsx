import type { LucideIcon } from 'lucide-react-native';
import { Card } from '../../../components/Card';
import { IconDisc } from '../../../components/Icon';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useLayout } from '../../../theme';

/** From this text size on, two tiles no longer fit in a row. */
const LARGE_TEXT = 1.4;

interface WayTileProps {
  icon: LucideIcon;
  title: string;
  hint: string;
  onPress: () => void;
}

export function WayTile({ icon, title, hint, onPress }: WayTileProps) {
  const flexBasis = useLayout().fontScale < LARGE_TEXT ? '40%' : '100%';
  return (
    <Card onPress={onPress} style={{ flexGrow: 1, flexBasis }}>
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
