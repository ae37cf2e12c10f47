import { Alert, Button, Card, Stack, Typography } from '@mui/material';
import { useTranslate } from 'react-admin';
import { useFormState } from 'react-hook-form';
import type { ItemProblem } from '../../core/content/itemChecks';
import { shadow } from '../../src/theme';
import { ConflictDialog } from './ConflictDialog';
import { useFieldName } from './useFieldName';
import { useLeaveWarning } from './useLeaveWarning';
import { useSave, type SaveTarget, type Versioned } from './useSave';

/** The form keeps its errors in a tree shaped like its values. */
function problemsIn(errors: unknown, path: string[] = []): ItemProblem[] {
  if (!errors || typeof errors !== 'object') return [];
  if ('message' in errors) return [{ field: path.join('.'), message: String(errors.message) }];
  return Object.entries(errors).flatMap(([name, inner]) => problemsIn(inner, [...path, name]));
}

export function SaveBar<Saved extends Versioned>({
  draftable,
  ...target
}: SaveTarget<Saved> & { draftable?: boolean }) {
  const t = useTranslate();
  const nameOf = useFieldName();
  const {
    errors: { root: failure, ...fieldErrors },
    dirtyFields,
    isSubmitting,
  } = useFormState();
  const unsaved = Object.keys(dirtyFields).length > 0;
  useLeaveWarning(unsaved);
  const { save, conflict } = useSave(target);
  const problems = problemsIn(fieldErrors);
  const [first] = problems;

  return (
    <Card
      sx={{
        position: 'sticky',
        bottom: 16,
        zIndex: 2,
        display: 'grid',
        gap: 1,
        p: 1.5,
        boxShadow: shadow.floating,
      }}
    >
      {failure && (
        <Alert severity="error">{t('editor.notSaved', { reason: failure.message })}</Alert>
      )}
      {first && (
        <Alert severity="error">
          {t('editor.problems', {
            smart_count: problems.length,
            field: nameOf(first.field),
            message: first.message,
          })}
        </Alert>
      )}
      <Stack
        direction="row"
        sx={{ alignItems: 'center', justifyContent: 'flex-end', flexWrap: 'wrap', gap: 1 }}
      >
        <Typography variant="body2" color="textSecondary" sx={{ flex: 1, pl: 1 }}>
          {t(unsaved ? 'editor.unsaved' : 'editor.unchanged')}
        </Typography>
        {draftable && (
          <Button variant="outlined" disabled={isSubmitting} onClick={() => save('draft')}>
            {t('editor.draft')}
          </Button>
        )}
        <Button variant="contained" loading={isSubmitting} onClick={() => save('publish')}>
          {t('editor.publish')}
        </Button>
      </Stack>
      {conflict && <ConflictDialog {...conflict} />}
    </Card>
  );
}
