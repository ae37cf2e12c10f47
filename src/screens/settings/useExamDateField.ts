import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { canEnterExamDate } from '../../../core/time/countdown';
import type { LocalDate } from '../../../core/time/dates';
import type { DateFieldProps } from '../../components/DateField';
import { useLearner } from '../../store/learner';
import { changePreferences } from '../../store/study';

export const useExamDate = () => useLearner(state => state.ledger.standing.preferences.examDate);

/** Saves the exam date as it is entered. */
export const useExamDateField = () =>
  useExamDateInput(useExamDate(), examDate => changePreferences({ examDate }));

/** A past date is not accepted: it stays in the field, with its error. */
export function useExamDateInput(
  accepted: LocalDate | null,
  accept: DateFieldProps['onChange'],
): DateFieldProps {
  const { t } = useTranslation();
  const today = useLearner(state => state.today);
  const [refused, setRefused] = useState<LocalDate | null>(null);
  const beforeTyping = useRef(accepted);
  return {
    label: t('settings.exam.date'),
    hint: t(
      canEnterExamDate(accepted, today) ? 'settings.exam.dateHint' : 'settings.exam.datePassed',
    ),
    error: refused ? t('settings.exam.pastDate') : undefined,
    value: refused ?? accepted,
    min: today,
    onFocus: () => void (beforeTyping.current = accepted),
    onChange(entered) {
      const allowed = canEnterExamDate(entered, today);
      setRefused(allowed ? null : entered);
      // The dates that were typed on the way to a refused one are undone.
      const examDate = allowed ? entered : beforeTyping.current;
      if (examDate !== accepted) accept(examDate);
    },
  };
}
