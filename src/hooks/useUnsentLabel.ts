import { useTranslation } from 'react-i18next';
import { unsentAnswers, useLearner } from '../store/learner';

/** Such as "3 unsent answers", or null when the outbox is empty. */
export function useUnsentLabel(): string | null {
  const { t } = useTranslation();
  const answers = useLearner(unsentAnswers);
  const entries = useLearner(state => state.unsent.length);
  if (answers > 0) return t('sync.unsentAnswers', { count: answers });
  return entries > 0 ? t('sync.unsentChanges', { count: entries }) : null;
}
