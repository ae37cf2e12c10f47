import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { mixUps } from '../../../core/study/mixUps';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Page } from '../../components/Page';
import { usePageColumn } from '../../components/Page/usePageColumn';
import { Text } from '../../components/Text';
import { useStudyDay } from '../../hooks/useStudyDay';
import type { ScreenProps } from '../../navigation/routes';
import { space } from '../../theme';
import { MixUpCard } from './mixUps/MixUpCard';

export default function MixUpsScreen({ navigation }: ScreenProps<'MixUps'>) {
  const { t } = useTranslation();
  const pairs = mixUps(useStudyDay());
  const column = usePageColumn();
  const header = <Header title={t('navigation.MixUps')} parent="/study" />;

  if (pairs.length === 0) {
    return (
      <Page header={header}>
        <EmptyState
          drawing="cards"
          title={t('mixUps.emptyTitle')}
          message={t('mixUps.emptyMessage')}
          action={{
            label: t('mixUps.emptyAction'),
            onPress: () => navigation.navigate('PracticePicker'),
          }}
        />
      </Page>
    );
  }
  return (
    <Page header={header} body="list">
      <FlatList
        data={pairs}
        initialNumToRender={4}
        contentContainerStyle={[column, { gap: space.md }]}
        ListHeaderComponent={<Text>{t('mixUps.about')}</Text>}
        renderItem={({ item }) => <MixUpCard mixUp={item} />}
      />
    </Page>
  );
}
