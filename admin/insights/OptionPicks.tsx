import { Alert, LinearProgress, Stack, Typography } from '@mui/material';
import { useGetList, useTranslate } from 'react-admin';
import type { QuestionStatistics } from '../../core/editing/statistics';
import { letterAt } from '../../src/components/QuestionView/letters';
import { formatPercent } from '../components/formats';
import { Loaded } from '../components/Loaded';

export function OptionPicks({
  statistics: { options, answers, flagged },
}: {
  statistics: QuestionStatistics;
}) {
  const t = useTranslate();
  return (
    <Stack sx={{ gap: 2, py: 2, maxWidth: 640 }}>
      {flagged && <Alert severity="warning">{t('statistics.flagged')}</Alert>}
      {options.map(({ id, text, right, picks, strongPicks }, position) => (
        <Stack key={id} sx={{ gap: 0.5 }}>
          <Typography variant="subtitle2" component="p">
            {t(right ? 'statistics.key' : 'statistics.option', {
              letter: letterAt(position),
              text,
            })}
          </Typography>
          <LinearProgress
            aria-hidden
            variant="determinate"
            color={right ? 'success' : 'primary'}
            value={(100 * picks) / answers}
            sx={{ height: 8, borderRadius: 1, bgcolor: 'divider' }}
          />
          <Typography variant="caption" color="textSecondary">
            {t('statistics.picks', {
              share: formatPercent(picks / answers),
              picks,
              answers,
              strongPicks,
            })}
          </Typography>
        </Stack>
      ))}
    </Stack>
  );
}

export function QuestionPicks({ questionId }: { questionId: string }) {
  const t = useTranslate();
  return (
    <Loaded query={useGetList<QuestionStatistics>('statistics', { filter: { questionId } })}>
      {([statistics]) =>
        statistics ? (
          <OptionPicks statistics={statistics} />
        ) : (
          <Typography color="textSecondary">{t('statistics.none')}</Typography>
        )
      }
    </Loaded>
  );
}
