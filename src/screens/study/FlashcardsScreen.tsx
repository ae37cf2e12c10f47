import Layers from 'lucide-react-native/icons/layers';
import { useTranslation } from 'react-i18next';
import { inScope, type Scope } from '../../../core/content/catalog';
import type { Flashcard } from '../../../core/content/schema';
import { dueCards, newCards } from '../../../core/study/cardQueue';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { Page } from '../../components/Page';
import { SectionTitle } from '../../components/SectionTitle';
import { useStudyDay } from '../../hooks/useStudyDay';
import type { ScreenProps } from '../../navigation/routes';
import { IntroCard } from './IntroCard';
import { ScopeList } from './scope/ScopeList';

export default function FlashcardsScreen({ navigation }: ScreenProps<'Flashcards'>) {
  const { t } = useTranslation();
  const day = useStudyDay();
  const due = dueCards(day);
  const fresh = newCards(day);
  const open = (deck?: Scope) => navigation.navigate('CardReview', deck);

  function describe(deck: Scope) {
    const count = (cards: Flashcard[]) => inScope(cards, deck, day.catalog).length;
    const total = count(day.catalog.flashcards);
    const hint = t('study.cards.counts', { due: count(due), fresh: count(fresh) });
    return { hint, total, seen: total - count(fresh) };
  }

  return (
    <Page
      header={<Header title={t('navigation.Flashcards')} parent="/study" />}
      actions={
        due.length + fresh.length > 0 ? (
          <Button
            label={t(due.length > 0 ? 'study.cards.review' : 'study.cards.learn')}
            onPress={() => open()}
          />
        ) : (
          <Button label={t('study.cards.sprint')} onPress={() => navigation.navigate('Sprint')} />
        )
      }
    >
      <IntroCard
        icon={Layers}
        title={t('study.cards.due', { count: due.length })}
        message={t('study.cards.about')}
      />
      <SectionTitle title={t('study.cards.choose')} />
      <ScopeList describe={describe} onChoose={open} />
    </Page>
  );
}
