import type { TFunction } from 'i18next';
import type { SprintCount } from '../../../../core/study/sprint';

export const tally = ({ cards, correct, skipped }: SprintCount, t: TFunction) =>
  t('sprint.tally', { right: correct, wrong: cards - correct - skipped, skipped });
