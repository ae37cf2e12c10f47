import { useNavigation } from '@react-navigation/native';
import Gauge from 'lucide-react-native/icons/gauge';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { Stack } from '../../../components/Stack';

const LINKS = [
  ['Readiness', Gauge],
  ['MasteryMap', LayoutGrid],
] as const;

export function ReadinessLinks() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Stack>
      {LINKS.map(([screen, icon]) => (
        <ListRow
          key={screen}
          icon={icon}
          tone="ink"
          title={t(`navigation.${screen}`)}
          hint={t(`progress.links.${screen}`)}
          onPress={() => navigation.navigate(screen)}
        />
      ))}
    </Stack>
  );
}
