import ListChecks from 'lucide-react-native/icons/list-checks';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { Page } from '../../components/Page';
import { Text } from '../../components/Text';
import type { ScreenProps } from '../../navigation/routes';
import { MockGate } from '../mocks/MockGate';
import { DomainResults } from '../mocks/result/DomainResults';
import { ScoreCard } from '../mocks/result/ScoreCard';

export default function StarterResultScreen({ navigation }: ScreenProps<'StarterResult'>) {
  const { t } = useTranslation();
  const goHome = () => navigation.reset({ routes: [{ name: 'Tabs' }] });
  return (
    <MockGate
      scored={({ id }, result) => (
        <Page
          header={<Header title={t('mocks.starter.title')} left={null} />}
          actions={<Button label={t('mocks.starter.home')} onPress={goHome} />}
        >
          <ScoreCard
            result={result}
            caption={t('mocks.starter.baseline', { count: result.answers.length })}
          />
          <Text center>{t('mocks.starter.next')}</Text>
          <DomainResults domains={result.domains} />
          <ListRow
            icon={ListChecks}
            title={t('mocks.result.review')}
            onPress={() => navigation.navigate('MockReview', { mockId: id })}
          />
        </Page>
      )}
    />
  );
}
