import ChartLine from 'lucide-react-native/icons/chart-line';
import Timer from 'lucide-react-native/icons/timer';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../components/Button';
import { CreamCard } from '../../../components/Card';
import { Drawing } from '../../../components/Drawing';
import { ListRow } from '../../../components/ListRow';
import { SectionTitle } from '../../../components/SectionTitle';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { openPaywall } from '../../../store/paywall';
import { ReadinessLinks } from './ReadinessLinks';

const CHARTS = [
  ['score', ChartLine],
  ['mocks', Timer],
  ['fluency', Zap],
] as const;

/** What a free learner sees in place of the charts. */
export function ProgressOffer() {
  const { t } = useTranslation();
  return (
    <>
      <CreamCard>
        <Row>
          <Text variant="subtitle" weight="bold" heading={2} grow>
            {t('progress.offer.title')}
          </Text>
          <Drawing name="chart" width={104} />
        </Row>
        <Text variant="small">{t('progress.offer.message')}</Text>
        {CHARTS.map(([chart, icon]) => (
          <ListRow
            key={chart}
            plain
            icon={icon}
            title={t(`progress.offer.${chart}`)}
            hint={t(`progress.offer.${chart}Hint`)}
          />
        ))}
        <Button label={t('progress.offer.action')} onPress={() => openPaywall('progress')} />
      </CreamCard>
      <SectionTitle title={t('progress.offer.free')} />
      <ReadinessLinks />
    </>
  );
}
