import { xor } from 'es-toolkit';
import { useCallback, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';
import { ITEM_FILTERS, mockItems, type ItemFilter } from '../../../core/mocks/items';
import { heldBackIds, type Mock } from '../../../core/mocks/mock';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { Page } from '../../components/Page';
import { usePageColumn } from '../../components/Page/usePageColumn';
import { useLedger } from '../../hooks/useLedger';
import { ItemFilters } from './ItemFilters';
import { MockGate } from './MockGate';
import { ReviewItem } from './ReviewItem';

export default function MockReviewScreen() {
  return <MockGate scored={mock => <Review mock={mock} />} />;
}

function Review({ mock }: { mock: Mock }) {
  const { t } = useTranslation();
  const column = usePageColumn();
  const items = useMemo(() => mockItems(mock), [mock]);
  const heldBack = heldBackIds(useLedger());
  const [filter, setFilter] = useState<ItemFilter>('all');
  // Kept here, since the list unmounts the rows that are far out of sight.
  const [expanded, setExpanded] = useState<number[]>([]);
  const toggle = useCallback((number: number) => setExpanded(open => xor(open, [number])), []);
  return (
    <Page
      body="list"
      header={
        <Header title={t('navigation.MockReview')} parent={`/exams/${mock.id}/result`}>
          <ItemFilters
            items={items}
            filters={['all', 'missed', 'flagged']}
            value={filter}
            onChange={setFilter}
          />
        </Header>
      }
    >
      <FlatList
        key={filter}
        data={items.filter(ITEM_FILTERS[filter])}
        keyExtractor={item => item.questionId}
        renderItem={({ item }) => (
          <ReviewItem
            mockId={mock.id}
            item={item}
            heldBack={heldBack.has(item.questionId)}
            expanded={expanded.includes(item.number)}
            onToggle={toggle}
          />
        )}
        initialNumToRender={3}
        windowSize={9}
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={column}
        ListEmptyComponent={
          <EmptyState
            drawing={filter === 'missed' ? 'trophy' : 'search'}
            title={t(`mocks.none.${filter}`)}
          />
        }
      />
    </Page>
  );
}
