import { useTranslation } from 'react-i18next';
import { questionsOn } from '../../../core/study/reviewLists';
import { useQuotas } from '../../hooks/useLedger';
import { useStudyDay } from '../../hooks/useStudyDay';

/** What is left to practice: of today's quota on the free plan, otherwise of the bank. */
export function usePracticeStatus(): string {
  const { t } = useTranslation();
  const day = useStudyDay();
  const { plan, questions } = useQuotas();
  return plan === 'free'
    ? t('run.left', { count: questions })
    : t('study.unseen', { count: questionsOn(day, 'unseen').length });
}
