import { useNavigation } from '@react-navigation/native';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { answerSheet, isOverdue, type Mock } from '../../../core/mocks/mock';
import { ListRow } from '../../components/ListRow';
import { useLearner } from '../../store/learner';
import { now } from '../../store/study';

export function OpenMockRow({ mock }: { mock: Mock }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  // The store ticks with the clock, so an idle Home notices the deadline.
  const overdue = useLearner(() => isOverdue(mock, now()));
  const kind = t(`readiness.mockKind.${mock.kind}`);
  const answered = [...answerSheet(mock).values()].filter(row => row.choices.length).length;
  return (
    <ListRow
      icon={Timer}
      title={t(overdue ? 'home.mock.timeUp' : 'home.mock.resume', { kind })}
      hint={
        overdue
          ? t('home.mock.seeResult')
          : t('home.mock.running', { answered, total: mock.questionIds.length })
      }
      onPress={() => navigation.navigate('MockRunner', { mockId: mock.id })}
    />
  );
}
