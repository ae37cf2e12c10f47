import { useTranslation } from 'react-i18next';
import { cardQueue } from '../../../core/study/cardQueue';
import { cardRef } from '../../../core/study/itemRefs';
import { ROUND_SIZES } from '../../../core/study/rounds';
import { EmptyState } from '../../components/EmptyState';
import type { ScreenProps } from '../../navigation/routes';
import { QueueRun } from './run/QueueRun';
import { UnknownRun } from './run/UnknownRun';
import { useScopeName } from './scope/useScopeName';

export default function CardReviewScreen({
  route: { params: deck = {} },
  navigation,
}: ScreenProps<'CardReview'>) {
  const { t } = useTranslation();
  const name = useScopeName(deck);
  if (!name) return <UnknownRun picker="Flashcards" />;
  return (
    <QueueRun
      key={deck.taskId ?? deck.domainId}
      title={t('navigation.CardReview')}
      subtitle={name}
      roundSize={ROUND_SIZES.cards}
      queue={day => cardQueue(day, deck).map(cardRef)}
      empty={
        <EmptyState
          drawing="cards"
          title={t('study.cards.emptyTitle')}
          message={t('study.cards.emptyMessage')}
          action={{ label: t('study.cards.sprint'), onPress: () => navigation.replace('Sprint') }}
        />
      }
    />
  );
}
