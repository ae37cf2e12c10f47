import { useNavigation } from '@react-navigation/native';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import moment from 'moment';
import { useTranslation } from 'react-i18next';
import type { Mock, MockResult } from '../../../core/mocks/mock';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { Page } from '../../components/Page';
import { useLearner } from '../../store/learner';
import { MockGate } from './MockGate';
import { DetailOffer } from './result/DetailOffer';
import { DomainResults } from './result/DomainResults';
import { Insight } from './result/Insight';
import { ScoreCard } from './result/ScoreCard';
import { TaskResults } from './result/TaskResults';

export default function MockResultScreen() {
  return <MockGate scored={(mock, result) => <Result mock={mock} result={result} />} />;
}

function Result({ mock, result }: { mock: Mock; result: MockResult }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const paid = useLearner(state => state.plan === 'pro');
  const caption = t('mocks.result.taken', {
    kind: t(`mocks.kind.${mock.kind}`),
    date: moment(result.date).format('ll'),
  });
  return (
    <Page
      header={<Header title={t('navigation.MockResult')} parent="/exams" />}
      actions={
        <Button
          label={t('mocks.result.review')}
          onPress={() => navigation.navigate('MockReview', { mockId: mock.id })}
        />
      }
    >
      <ScoreCard result={result} caption={caption} />
      {result.correct < result.total && (
        <ListRow
          icon={RotateCcw}
          title={t('mocks.result.practiceMisses')}
          hint={t('mocks.result.practiceMissesHint')}
          onPress={() => navigation.navigate('ReviewRun', { from: 'mock', mockId: mock.id })}
        />
      )}
      <DomainResults domains={result.domains} />
      {paid ? (
        <>
          <TaskResults tasks={result.tasks} />
          <Insight mock={mock} />
        </>
      ) : (
        <DetailOffer />
      )}
    </Page>
  );
}
