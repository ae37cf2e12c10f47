import { useNavigation } from '@react-navigation/native';
import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { ListRow } from '../../../components/ListRow';
import { SectionTitle } from '../../../components/SectionTitle';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useStudyDay } from '../../../hooks/useStudyDay';
import { FirstFew } from '../FirstFew';

export function PastResults() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { ledger, track } = useStudyDay();
  const results = [...ledger.mocks.values()]
    .flatMap(mock =>
      mock.track === track && mock.result ? { ...mock.result, kind: mock.kind } : [],
    )
    .sort((a, b) => b.at - a.at);
  return (
    <Stack>
      <SectionTitle title={t('mocks.hub.past')} />
      {results.length === 0 && <Text color="secondary">{t('mocks.hub.noPast')}</Text>}
      <FirstFew>
        {results.map(({ mockId, kind, date, correct, total, score }) => (
          <ListRow
            key={mockId}
            title={t(`mocks.kind.${kind}`)}
            hint={t('mocks.hub.pastHint', { date: moment(date).format('ll'), correct, total })}
            right={
              <Text variant="section">{t('mocks.percent', { percent: Math.round(score) })}</Text>
            }
            onPress={() => navigation.navigate('MockResult', { mockId })}
          />
        ))}
      </FirstFew>
    </Stack>
  );
}
