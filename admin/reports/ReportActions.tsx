import { Button, Stack } from '@mui/material';
import { useNotify, useRefresh, useTranslate, useUpdate } from 'react-admin';
import type { ReportRecord, ReportStatus } from '../../core/wire/admin';
import { useShowFailure } from '../components/useShowFailure';

export function ReportActions({ report }: { report: ReportRecord }) {
  const t = useTranslate();
  const notify = useNotify();
  const refresh = useRefresh();
  const [update, { isPending }] = useUpdate<ReportRecord>('reports', undefined, {
    onError: useShowFailure(),
    onSuccess({ status }) {
      notify(`report.now.${status}`);
      refresh();
    },
  });
  const next: ReportStatus[] = report.status === 'open' ? ['dismissed', 'resolved'] : ['open'];
  return (
    <Stack direction="row" sx={{ gap: 1, justifyContent: 'flex-end' }}>
      {next.map(status => (
        <Button
          key={status}
          variant={status === 'resolved' ? 'outlined' : 'text'}
          disabled={isPending}
          onClick={() => update('reports', { id: report.id, data: { status } })}
        >
          {t(`report.make.${status}`)}
        </Button>
      ))}
    </Stack>
  );
}
