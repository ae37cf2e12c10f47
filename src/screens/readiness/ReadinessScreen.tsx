import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { useTranslation } from 'react-i18next';
import { Header } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { Page } from '../../components/Page';
import { SectionTitle } from '../../components/SectionTitle';
import { Text } from '../../components/Text';
import { useStudyDay } from '../../hooks/useStudyDay';
import type { ScreenProps } from '../../navigation/routes';
import { Pace } from './Pace';
import { ReadyBanner } from './ReadyBanner';
import { TwoScores } from './TwoScores';
import { useReadiness } from './useReadiness';

export default function ReadinessScreen({ navigation }: ScreenProps<'Readiness'>) {
  const { t } = useTranslation();
  const readiness = useReadiness(useStudyDay());
  const { studyNext } = readiness;
  return (
    <Page header={<Header title={t('navigation.Readiness')} />}>
      <ReadyBanner readiness={readiness} />
      <SectionTitle title={t('readiness.fresh.why')} />
      <TwoScores {...readiness} />
      <SectionTitle title={t('readiness.pace.title')} />
      <Pace />
      <ListRow
        icon={LayoutGrid}
        tone="ink"
        title={t('navigation.MasteryMap')}
        hint={studyNext && t('readiness.studyNextIn', { domain: studyNext.name })}
        onPress={() => navigation.navigate('MasteryMap')}
      />
      <Text variant="caption" color="secondary" center>
        {t('readiness.disclaimer')}
      </Text>
    </Page>
  );
}
