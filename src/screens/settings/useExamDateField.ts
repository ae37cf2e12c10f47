import { useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { canEnterExamDate } from '../../../core/time/countdown';
import type { LocalDate } from '../../../core/time/dates';
import type { DateFieldProps } from '../../components/DateField';
import { useLearner } from '../../store/learner';
import { changePreferences } from '../../store/study';

/** Saves the exam date as it is entered. A past one stays in the field, unsaved, with its error. */
export function useExamDateField(): DateFieldProps {
  const { t } = useTranslation();
  const saved = useLearner(state => state.ledger.standing.preferences.examDate);
  const today = useLearner(state => state.today);
  const [refused, setRefused] = useState<LocalDate | null>(null);
  const beforeTyping = useRef(saved);
  return {
    label: t('settings.exam.date'),
    hint: t(canEnterExamDate(saved, today) ? 'settings.exam.dateHint' : 'settings.exam.datePassed'),
    error: refused ? t('settings.exam.pastDate') : undefined,
    value: refused ?? saved,
    min: today,
    onFocus: () => void (beforeTyping.current = saved),
    onChange(entered) {
      const allowed = canEnterExamDate(entered, today);
      setRefused(allowed ? null : entered);
      // The dates that were typed on the way to a refused one are undone.
      const examDate = allowed ? entered : beforeTyping.current;
      if (examDate !== saved) changePreferences({ examDate });
    },
  };
}
