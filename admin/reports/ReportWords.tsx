import { Box, Typography } from '@mui/material';
import { useTranslate } from 'react-admin';
import type { ReportRecord } from '../../core/wire/admin';

export function ReportWords({ report }: { report: ReportRecord }) {
  const t = useTranslate();
  return (
    <Box sx={{ flex: 1, minWidth: 180 }}>
      <Typography variant="subtitle2" component="p">
        {t(`reason.${report.reason}`)}
      </Typography>
      <Typography
        variant="body2"
        color="textSecondary"
        sx={{ whiteSpace: 'pre-line', overflowWrap: 'anywhere' }}
      >
        {report.note}
      </Typography>
    </Box>
  );
}
