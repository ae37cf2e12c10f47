import { Box, Typography } from '@mui/material';
import { useTranslate } from 'react-admin';
import type { FieldChange } from '../../core/editing/differences';
import { useTheme } from '../../src/theme';
import { formatPercent } from '../components/formats';
import { useFieldName } from './useFieldName';

function linesOf(value: unknown): string[] {
  // The only number that is a field of its own is a weight.
  if (typeof value === 'number') return [formatPercent(value, 2)];
  if (typeof value === 'string') return value.split('\n');
  if (Array.isArray(value)) return value.map(String);
  return Object.entries(value ?? {}).map(
    ([name, part]) =>
      `${name}: ${JSON.stringify(part, null, 1).replace(/["{}]/g, '').replace(/\s+/g, ' ')}`,
  );
}

const onlyIn = (value: unknown, other: unknown) => {
  const others = new Set(linesOf(other));
  return linesOf(value).filter(line => line && !others.has(line));
};

interface ChangesProps {
  changes: FieldChange[];
  /** The group in words/ that names the two sides. */
  sides?: string;
}

/** Each changed field, with just the lines that differ. */
export function Changes({ changes, sides = 'history' }: ChangesProps) {
  const t = useTranslate();
  const nameOf = useFieldName();
  const { colors } = useTheme();
  const side = (name: string, lines: string[], bgcolor: string) => (
    <Typography
      variant="body2"
      sx={{ bgcolor, p: 1, borderRadius: 1, whiteSpace: 'pre-line', overflowWrap: 'anywhere' }}
    >
      {t(`${sides}.${name}`, { text: lines.join('\n') || '—' })}
    </Typography>
  );
  return changes.map(({ field, before, after }) => (
    <Box key={field} sx={{ display: 'grid', gap: 0.5 }}>
      <Typography variant="caption">{nameOf(field)}</Typography>
      {side('before', onlyIn(before, after), colors.dangerTint)}
      {side('after', onlyIn(after, before), colors.successTint)}
    </Box>
  ));
}
