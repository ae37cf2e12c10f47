import { Alert, Box, Table, TableBody, TableCell, TableRow, Typography } from '@mui/material';
import { useTranslate } from 'react-admin';
import type { ImportReport } from '../../core/wire/admin';
import { Panel } from '../components/Panel';

const listOf = (names: string[]) =>
  new Intl.ListFormat('en').format(names.map(name => `“${name}”`));

export function ImportSummary({ report }: { report: ImportReport }) {
  const t = useTranslate();
  const { added, updated, unchanged, drafts, refused, ignoredColumns } = report;
  const counts = { added, updated: updated.length, unchanged, refused: refused.length };
  const newKeys = updated.filter(({ regrades }) => regrades).length;
  return (
    <>
      <Box
        role="status"
        sx={{
          display: 'grid',
          gridTemplateColumns: 'repeat(auto-fit, minmax(110px, 1fr))',
          gap: 1.5,
        }}
      >
        {Object.entries(counts).map(([name, count]) => (
          <Box key={name} sx={{ p: 2, borderRadius: 1.5, bgcolor: 'action.hover' }}>
            <Typography
              variant="h1"
              component="p"
              color={name === 'refused' && count > 0 ? 'error' : undefined}
            >
              {count.toLocaleString()}
            </Typography>
            <Typography variant="body2">{t(`sheet.counts.${name}`)}</Typography>
          </Box>
        ))}
      </Box>
      {newKeys > 0 && (
        <Alert severity="warning">{t('sheet.newKeys', { smart_count: newKeys })}</Alert>
      )}
      {drafts > 0 && <Alert severity="warning">{t('sheet.drafts', { smart_count: drafts })}</Alert>}
      {ignoredColumns.length > 0 && (
        <Alert severity="warning">
          {t('sheet.ignored', { columns: ignoredColumns.join(', ') })}
        </Alert>
      )}
    </>
  );
}

function RowTable({ title, rows }: { title: string; rows: { row: number; lines: string[] }[] }) {
  const t = useTranslate();
  if (rows.length === 0) return null;
  return (
    <Panel title={title}>
      <Table aria-label={title}>
        <TableBody>
          {rows.map(({ row, lines }) => (
            <TableRow
              key={row}
              sx={{ verticalAlign: 'baseline', '&:last-child > *': { border: 0 } }}
            >
              <TableCell component="th" scope="row" variant="head" sx={{ pl: 0, width: 80 }}>
                {t('sheet.row', { row })}
              </TableCell>
              <TableCell sx={{ px: 0, whiteSpace: 'pre-line', overflowWrap: 'anywhere' }}>
                {lines.join('\n')}
              </TableCell>
            </TableRow>
          ))}
        </TableBody>
      </Table>
    </Panel>
  );
}

export function RowTables({ report: { refused, updated } }: { report: ImportReport }) {
  const t = useTranslate();
  return (
    <>
      <RowTable
        title={t('sheet.refusedRows')}
        rows={refused.map(({ row, problems }) => ({
          row,
          lines: problems.map(({ field, message }) => (field ? `${field}: ${message}` : message)),
        }))}
      />
      <RowTable
        title={t('sheet.updatedRows')}
        rows={updated.map(({ row, id, fields, action, regrades }) => ({
          row,
          lines: [
            t('sheet.changes', { id, columns: listOf(fields) }),
            t(`sheet.effects.${regrades ? 'regrade' : action}`),
          ],
        }))}
      />
    </>
  );
}
