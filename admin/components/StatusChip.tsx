import { Chip } from '@mui/material';
import { useTranslate } from 'react-admin';

const COLORS = {
  published: 'success',
  revised: 'info',
  draft: 'warning',
  retired: 'default',
  open: 'warning',
  resolved: 'success',
  dismissed: 'default',
  pro: 'secondary',
  free: 'default',
  flagged: 'error',
} as const;

export function StatusChip({ status }: { status: keyof typeof COLORS }) {
  const t = useTranslate();
  return (
    <Chip component="span" size="small" color={COLORS[status]} label={t(`status.${status}`)} />
  );
}
