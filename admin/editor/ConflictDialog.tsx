import { Alert, Typography } from '@mui/material';
import { useTranslate } from 'react-admin';
import { useFormContext } from 'react-hook-form';
import { combineEdits } from '../../core/editing/differences';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { Changes } from './Changes';
import { useApplyChanges } from './useApplyChanges';

interface ConflictDialogProps {
  base: object;
  theirs: object;
  onCombined(): void;
  onClose(): void;
}

export function ConflictDialog({ base, theirs, onCombined, onClose }: ConflictDialogProps) {
  const t = useTranslate();
  const applyChanges = useApplyChanges();
  const { taken, clashes } = combineEdits(base, theirs, useFormContext().getValues());

  function combine(): void {
    applyChanges(taken);
    onCombined();
  }

  return (
    <ConfirmDialog
      title={t('conflict.title')}
      confirm={t('conflict.combine')}
      onConfirm={combine}
      onClose={onClose}
    >
      <Typography>{t('conflict.lead')}</Typography>
      {'status' in theirs && theirs.status === 'retired' && (
        <Alert severity="warning">{t('conflict.retired')}</Alert>
      )}
      {taken.length > 0 && <Typography variant="h3">{t('conflict.taken')}</Typography>}
      <Changes changes={taken} />
      {clashes.length > 0 && <Typography variant="h3">{t('conflict.clashes')}</Typography>}
      <Changes changes={clashes} sides="conflict" />
    </ConfirmDialog>
  );
}
