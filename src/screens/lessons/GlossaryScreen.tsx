import { sortBy } from 'es-toolkit';
import { memo, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { GlossaryTerm } from '../../../core/content/schema';
import { glossarySearch } from '../../../core/content/search';
import { termKey } from '../../../core/content/terms';
import { Card } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Page } from '../../components/Page';
import { Skeleton } from '../../components/Skeleton';
import { Text } from '../../components/Text';
import { useCourse } from '../../hooks/useStudyDay';
import { radius, space } from '../../theme';
import { SearchedList } from './SearchedList';
import { TermSheet } from './TermSheet';
import { useSearch } from './useSearch';

function alphabetical(glossary: GlossaryTerm[]): GlossaryTerm[] {
  const keyed = glossary.map(entry => ({ entry, key: termKey(entry.term) }));
  return sortBy(keyed, ['key']).map(({ entry }) => entry);
}

export default function GlossaryScreen() {
  const { t } = useTranslation();
  const { glossary } = useCourse().catalog;
  const { field, query, matches, indexing } = useSearch(glossarySearch);
  const [opened, setOpened] = useState<GlossaryTerm>();
  const everything = useMemo(() => alphabetical(glossary), [glossary]);
  const terms = matches ?? everything;

  return (
    <Page
      body={indexing ? 'fixed' : 'list'}
      header={
        <Header
          title={t('navigation.Glossary')}
          subtitle={t('lessons.glossary.count', { count: terms.length })}
          parent="/lessons"
          search={{ label: t('lessons.glossary.search'), ...field }}
        />
      }
    >
      {indexing ? <Skeleton /> : <Terms key={query} terms={terms} onOpen={setOpened} />}
      {opened && <TermSheet term={opened} onClose={() => setOpened(undefined)} />}
    </Page>
  );
}

interface TermsProps {
  terms: GlossaryTerm[];
  onOpen: (term: GlossaryTerm) => void;
}

const Terms = memo(function Terms({ terms, onOpen }: TermsProps) {
  const { t } = useTranslation();
  return (
    <SearchedList
      data={terms}
      renderItem={({ item }) => <TermRow term={item} onOpen={onOpen} />}
      ListEmptyComponent={
        <EmptyState
          drawing="search"
          title={t('lessons.glossary.noMatch.title')}
          message={t('lessons.glossary.noMatch.message')}
        />
      }
    />
  );
});

const TermRow = memo(function TermRow({
  term,
  onOpen,
}: { term: GlossaryTerm } & Pick<TermsProps, 'onOpen'>) {
  return (
    <Card onPress={() => onOpen(term)} style={styles.row}>
      <Text variant="strong">{term.term}</Text>
      <Text variant="small" color="secondary" numberOfLines={2}>
        {term.definition}
      </Text>
    </Card>
  );
});

const styles = StyleSheet.create({
  row: { gap: 0, paddingVertical: space.row, borderRadius: radius.row },
});
