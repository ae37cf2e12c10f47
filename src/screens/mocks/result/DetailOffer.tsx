import ChartColumn from 'lucide-react-native/icons/chart-column';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Repeat from 'lucide-react-native/icons/repeat';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { openPaywall } from '../../../store/paywall';

const OFFERS = [
  ['tasks', ListChecks],
  ['pace', Timer],
  ['quarters', ChartColumn],
  ['changes', Repeat],
] as const;

export function DetailOffer() {
  const { t } = useTranslation();
  return (
    <Card>
      <Text variant="section" heading={2}>
        {t('mocks.result.offer.title')}
      </Text>
      {OFFERS.map(([offer, icon]) => (
        <ListRow
          key={offer}
          plain
          icon={icon}
          tone="accent"
          title={t(`mocks.result.offer.${offer}`)}
        />
      ))}
      <Button
        variant="gold"
        label={t('mocks.result.offer.action')}
        onPress={() => openPaywall('mockDetail')}
      />
    </Card>
  );
}
