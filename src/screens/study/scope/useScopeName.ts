import { useTranslation } from 'react-i18next';
import type { Scope } from '../../../../core/content/catalog';
import { useCourse } from '../../../hooks/useStudyDay';

/** Undefined for a scope that is not on the learner's track. */
export function useScopeName({ domainId, taskId }: Scope): string | undefined {
  const { t } = useTranslation();
  const { catalog } = useCourse();
  if (taskId) return catalog.task(taskId)?.text;
  return domainId ? catalog.domain(domainId)?.name : t('study.scope.all');
}
