import { compact, difference } from 'es-toolkit';
import { t } from 'i18next';
import { notify } from '../components/Notices/notify';
import { useLearner } from '../store/learner';

/** Tells the learner when a sync did not count an answer, refused an item or corrected a key. */
export function watchSyncNews(): () => void {
  return useLearner.subscribe(({ ledger, refused }, before) => {
    // A device's first sync brings history, not news.
    if (before.lastSyncedAt === null) return;
    const uncounted = ledger.notCounted.length - before.ledger.notCounted.length;
    const rejected = difference(refused, before.refused).length;
    const corrected = ledger.regrades.length - before.ledger.regrades.length;
    const setbacks = compact([
      uncounted > 0 && t('sync.news.notCounted', { count: uncounted }),
      rejected > 0 && t('sync.news.refused', { count: rejected }),
    ]);
    const news = compact([
      ...setbacks,
      corrected > 0 && t('sync.news.corrected', { count: corrected }),
    ]);
    if (news.length > 0)
      notify([...news, t('sync.news.where')].join(' '), setbacks.length > 0 ? 'warning' : 'info');
  });
}
