import type { TranslateFunction } from 'react-admin';
import type * as z from 'zod';
import { figureSchema } from '../../core/content/figure';
import { figureProblems, type ItemProblem } from '../../core/content/itemChecks';
import { problemsOf } from '../../core/editing/typedItem';

/** Zod's stock messages are written for programmers. */
function inPlainWords(issue: z.core.$ZodRawIssue, t: TranslateFunction): string | undefined {
  switch (issue.code) {
    case 'too_small':
      return t(`figure.least.${issue.origin}`, { limit: issue.minimum });
    case 'too_big':
      return t(`figure.most.${issue.origin}`, { limit: issue.maximum, _: t('figure.notNumber') });
    case 'invalid_key':
      return t('figure.badPathName');
    case 'invalid_type':
      return t('figure.notNumber');
    default:
      return undefined;
  }
}

export function figureIssues(figure: unknown, t: TranslateFunction): ItemProblem[] {
  const { data, error } = figureSchema.safeParse(figure, {
    error: issue => inPlainWords(issue, t),
  });
  if (!data) return problemsOf(error.issues);
  return figureProblems('yMax', data).map(({ field }) => ({
    field,
    message: t('figure.aboveTop'),
  }));
}
