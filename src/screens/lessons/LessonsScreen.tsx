import BookA from 'lucide-react-native/icons/book-a';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { Domain, Lesson } from '../../../core/content/schema';
import { lessonSearch } from '../../../core/content/search';
import { isMarked } from '../../../core/ledger/history';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { Page } from '../../components/Page';
import { Skeleton } from '../../components/Skeleton';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useStudyDay } from '../../hooks/useStudyDay';
import type { ScreenProps } from '../../navigation/routes';
import { space } from '../../theme';
import { LessonRow } from './LessonRow';
import { SearchedList } from './SearchedList';
import { useSearch } from './useSearch';

export default function LessonsScreen({ navigation }: ScreenProps<'Lessons'>) {
  const { t } = useTranslation();
  const { field, query, matches, indexing } = useSearch(lessonSearch);

  return (
    <Page
      body={indexing ? 'fixed' : 'list'}
      header={
        <Header
          title={t('navigation.Lessons')}
          left={null}
          search={{ label: t('lessons.search'), ...field }}
        />
      }
    >
      {indexing ? <Skeleton /> : <Lessons key={query} matches={matches} navigation={navigation} />}
    </Page>
  );
}

interface LessonsProps extends Pick<ScreenProps<'Lessons'>, 'navigation'> {
  matches: Lesson[] | null;
}

type Group = Domain & { read: number; total: number };

const Lessons = memo(function Lessons({ matches, navigation }: LessonsProps) {
  const { t } = useTranslation();
  const { catalog, ledger } = useStudyDay();
  const isRead = (lesson: Lesson) => isMarked(ledger, 'lessonRead', lesson.id);
  const withLessons = (domain: Domain): (Group | Lesson)[] => {
    const lessons = catalog.lessons.filter(
      ({ taskIds }) => taskIds.map(catalog.domainOfTask).find(Boolean) === domain,
    );
    return [{ ...domain, read: lessons.filter(isRead).length, total: lessons.length }, ...lessons];
  };
  return (
    <SearchedList
      tabs
      data={matches ?? catalog.domains.flatMap(withLessons)}
      renderItem={({ item }) =>
        'weight' in item ? (
          <GroupTitle {...item} />
        ) : (
          <LessonRow lesson={item} read={isRead(item)} />
        )
      }
      ListHeaderComponent={
        matches ? null : (
          <ListRow
            icon={BookA}
            tone="ink"
            title={t('navigation.Glossary')}
            hint={t('lessons.glossary.count', { count: catalog.glossary.length })}
            onPress={() => navigation.navigate('Glossary')}
          />
        )
      }
      ListEmptyComponent={
        <EmptyState
          drawing="search"
          title={t('lessons.noMatch.title')}
          message={t('lessons.noMatch.message')}
        />
      }
    />
  );
});

function GroupTitle({ code, name, weight, read, total }: Group) {
  const { t } = useTranslation();
  return (
    <Stack gap="xs" style={styles.group}>
      <Text variant="section" heading={2}>
        {t('lessons.domain', { code, name })}
      </Text>
      <Row wrap gap="xs" justify="space-between" style={styles.facts}>
        <Text variant="label" color="secondary">
          {t('lessons.weight', { percent: Math.round(100 * weight) })}
        </Text>
        <Text variant="label" color="secondary">
          {t('lessons.readCount', { read, total })}
        </Text>
      </Row>
    </Stack>
  );
}

const styles = StyleSheet.create({
  group: { paddingTop: space.lg, paddingBottom: space.xs },
  facts: { columnGap: space.lg },
});
