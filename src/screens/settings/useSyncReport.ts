import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { ALLOWANCES } from '../../../core/account/allowances';
import { heldBackIds } from '../../../core/mocks/mock';
import { useLedger } from '../../hooks/useLedger';
import { useLearner } from '../../store/learner';

export interface ReportLine {
  id: string;
  caption: string;
  subject?: string;
  detail?: string;
}

interface ReportSection {
  title: string;
  about: string;
  data: ReportLine[];
}

/** What syncing did not take as it was given, newest first. */
export function useSyncReport(): ReportSection[] {
  const { t } = useTranslation();
  const ledger = useLedger();
  const { notCounted, regrades } = ledger;
  const heldBack = heldBackIds(ledger);
  const refused = useLearner(state => state.refused);
  const catalog = useLearner(state => state.course.catalog);
  const stemOf = (id: string) => catalog?.question(id)?.stem ?? t('sync.absentQuestion');

  const sections: ReportSection[] = [
    {
      title: t('sync.refused.title'),
      about: t('sync.refused.about'),
      data: refused.map(({ entry: { part, item }, message }) => ({
        id: item.id,
        caption: t(`sync.refused.parts.${part}`),
        subject: 'questionId' in item ? stemOf(item.questionId) : undefined,
        detail: message,
      })),
    },
    {
      title: t('sync.corrected.title'),
      about: t('sync.corrected.about'),
      data: regrades.map(({ id, at, questionId, correctId }) => {
        const key = catalog?.question(questionId)?.options.find(option => option.id === correctId);
        return {
          id,
          caption: moment(at).format('LL'),
          subject: stemOf(questionId),
          detail: heldBack.has(questionId)
            ? t('sync.corrected.heldBack')
            : key && t('sync.corrected.answer', { text: key.text }),
        };
      }),
    },
    {
      title: t('sync.notCounted.title'),
      about: t('sync.notCounted.about', ALLOWANCES.free),
      data: notCounted.map(({ id, date, questionId, correct }) => ({
        id,
        caption: moment(date).format('LL'),
        subject: stemOf(questionId),
        detail: t(correct ? 'sync.notCounted.correct' : 'sync.notCounted.wrong'),
      })),
    },
  ];
  return sections
    .filter(({ data }) => data.length > 0)
    .map(section => ({ ...section, data: section.data.reverse() }));
}
