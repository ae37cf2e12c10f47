import { useNavigation } from '@react-navigation/native';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { answerSheet, type Mock } from '../../../core/mocks/mock';
import { ListRow } from '../../components/ListRow';

export function OpenMockRow({ mock }: { mock: Mock }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const answered = [...answerSheet(mock).values()].filter(row => row.choices.length).length;
  return (
    <ListRow
      icon={Timer}
      title={t('home.mock.resume', { kind: t(`mocks.kind.${mock.kind}`) })}
      hint={t('home.mock.running', { answered, total: mock.questionIds.length })}
      onPress={() => navigation.navigate('MockRunner', { mockId: mock.id })}
    />
  );
}
