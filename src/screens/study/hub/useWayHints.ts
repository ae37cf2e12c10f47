import { useTranslation } from 'react-i18next';
import { dueCards, newCards } from '../../../../core/study/cardQueue';
import { mixUps } from '../../../../core/study/mixUps';
import { questionsOn } from '../../../../core/study/reviewLists';
import { bestSprint } from '../../../../core/study/sprint';
import { useQuotas } from '../../../hooks/useLedger';
import { useStudyDay } from '../../../hooks/useStudyDay';
import { usePracticeStatus } from '../usePracticeStatus';

/** A live line for each way to study, by the screen that it leads to. */
export function useWayHints() {
  const { t } = useTranslation();
  const day = useStudyDay();
  const { plan, fullMocks } = useQuotas();
  const best = bestSprint(day);
  const hasOpenMock = [...day.ledger.mocks.values()].some(
    ({ result, track }) => !result && track === day.track,
  );
  const mocksLeft =
    plan === 'free' ? t('study.mocksLeft', { count: fullMocks }) : t('study.mocksUnlimited');

  return {
    PracticePicker: usePracticeStatus(),
    Flashcards: t('study.cards.counts', { due: dueCards(day).length, fresh: newCards(day).length }),
    Sprint: best > 0 ? t('sprint.best', { count: best }) : t('study.sprintFirst'),
    MockHub: hasOpenMock ? t('study.mockOpen') : mocksLeft,
    ReviewHub: t('study.reviewCounts', {
      missed: questionsOn(day, 'missed').length,
      bookmarked: questionsOn(day, 'bookmarked').length,
    }),
    MixUps: t('study.mixUps', { count: mixUps(day).filter(({ settled }) => !settled).length }),
    Glossary: t('study.terms', { count: day.catalog.glossary.length }),
  };
}
