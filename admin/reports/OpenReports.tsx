import { Stack, Typography } from '@mui/material';
import { useGetList, useTranslate } from 'react-admin';
import type { ReportRecord } from '../../core/wire/admin';
import { Panel } from '../components/Panel';
import { ReportActions } from './ReportActions';
import { ReportWords } from './ReportWords';

/** More come into view as these are dealt with. */
const SHOWN = { page: 1, perPage: 3 };

export function OpenReports({ itemId }: { itemId: string }) {
  const t = useTranslate();
  const { data = [], total } = useGetList<ReportRecord>('reports', {
    filter: { itemId, status: 'open' },
    pagination: SHOWN,
  });
  if (data.length === 0) return null;
  return (
    <Panel title={t('report.open', { smart_count: total })}>
      {data.map(report => (
        <Stack
          key={report.id}
          direction="row"
          sx={{ flexWrap: 'wrap', alignItems: 'center', gap: 1 }}
        >
          <ReportWords report={report} />
          <ReportActions report={report} />
        </Stack>
      ))}
      {data[0]?.kind === 'questions' && (
        <Typography variant="caption" color="textSecondary">
          {t('report.shuffled')}
        </Typography>
      )}
    </Panel>
  );
}
