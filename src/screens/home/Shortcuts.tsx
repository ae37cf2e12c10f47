import { useNavigation } from '@react-navigation/native';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { IconDisc } from '../../components/Icon';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { radius, space, useTextScale } from '../../theme';

const NARROWEST_TILE = 80;

export function Shortcuts() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const flexBasis = NARROWEST_TILE * useTextScale();
  const tiles = [
    { name: 'MasteryMap', icon: LayoutGrid, open: () => navigation.navigate('MasteryMap') },
    { name: 'MockHub', icon: Timer, open: () => navigation.navigate('MockHub') },
    {
      name: 'Coach',
      icon: MessageCircle,
      open: () => navigation.navigate('Tabs', { screen: 'Coach' }),
    },
  ] as const;
  return (
    <Row wrap align="stretch">
      {tiles.map(({ name, icon, open }) => (
        <Card key={name} onPress={open} style={[styles.tile, { flexBasis }]}>
          <IconDisc icon={icon} tone="ink" />
          <Text variant="caption" weight="semiBold" center>
            {t(`navigation.${name}`)}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    alignItems: 'center',
    gap: space.sm,
    paddingHorizontal: space.xs,
    borderRadius: radius.row,
  },
});
