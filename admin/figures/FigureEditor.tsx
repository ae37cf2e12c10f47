import { Button, Stack, Typography } from '@mui/material';
import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { useTranslate } from 'react-admin';
import type { Figure } from '../../core/content/figure';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { FIGURE_EXAMPLES } from './examples';
import { FigureFields } from './FigureFields';
import { figureIssues } from './figureIssues';

export function AddFigure({ onAdd }: { onAdd(figure: Figure): void }) {
  const t = useTranslate();
  return (
    <>
      <Typography variant="body2" color="textSecondary">
        {t('figure.start')}
      </Typography>
      <Stack direction="row" sx={{ flexWrap: 'wrap', gap: 1 }}>
        {Object.values(FIGURE_EXAMPLES).map(example => (
          <Button
            key={example.type}
            variant="outlined"
            startIcon={<Plus size={18} />}
            onClick={() => onAdd(example)}
          >
            {t(`figure.types.${example.type}`)}
          </Button>
        ))}
      </Stack>
    </>
  );
}

interface FigureEditorProps {
  figure: Figure;
  /** How a lesson's body refers to it. */
  name?: string;
  onChange(figure: Figure): void;
  onRemove(): void;
}

export function FigureEditor({ figure, name, onChange, onRemove }: FigureEditorProps) {
  const t = useTranslate();
  const [removing, setRemoving] = useState(false);
  return (
    <Stack sx={{ gap: 1 }}>
      <Stack direction="row" sx={{ alignItems: 'center', justifyContent: 'space-between' }}>
        <Typography variant="h3">
          {[t(`figure.types.${figure.type}`), name].filter(Boolean).join(' · ')}
        </Typography>
        <Button color="error" onClick={() => setRemoving(true)}>
          {t('figure.remove')}
        </Button>
      </Stack>
      <FigureFields part={figure} problems={figureIssues(figure, t)} onChange={onChange} />
      {removing && (
        <ConfirmDialog
          title={t('figure.removeTitle')}
          confirm={t('figure.remove')}
          onConfirm={onRemove}
          onClose={() => setRemoving(false)}
        >
          {t('figure.removeLead')}
        </ConfirmDialog>
      )}
    </Stack>
  );
}
