import { quotasAt } from '../../../../core/account/quotas';
import type { StudyDay } from '../../../../core/study/studyDay';
import { useCourse } from '../../../hooks/useStudyDay';
import { useLearner } from '../../../store/learner';
import { now } from '../../../store/LearnerSession';

/** Reads the day inside a tap, where an answer just given has not been rendered yet. */
export function useLatestDay(): () => StudyDay {
  const course = useCourse();
  return () => {
    const { ledger, today } = useLearner.getState();
    return { ...course, ledger, today };
  };
}

export const questionsLeftOn = ({ ledger }: Pick<StudyDay, 'ledger'>) =>
  quotasAt(ledger, now()).questions;
