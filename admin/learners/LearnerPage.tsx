import { Box, Button, Stack, Typography } from '@mui/material';
import { useState } from 'react';
import { useGetOne, useTranslate } from 'react-admin';
import { useParams } from 'react-router-dom';
import type { LearnerRecord, PlanChangeRecord } from '../../core/wire/admin';
import { size } from '../../src/theme';
import { formatDate, formatTime } from '../components/formats';
import { Loaded } from '../components/Loaded';
import { Page } from '../components/Page';
import { Panel } from '../components/Panel';
import { StatusChip } from '../components/StatusChip';
import { useApi } from '../services/api';
import { PlanDialog, type PlanStep } from './PlanDialog';

function CurrentPlan({ learner: { id, plan, period, paidThrough } }: { learner: LearnerRecord }) {
  const t = useTranslate();
  const [step, setStep] = useState<PlanStep>();
  return (
    <Panel title={t('plan.plan')}>
      <Typography>
        <StatusChip status={plan} />{' '}
        {paidThrough &&
          t(period ? 'plan.bought' : 'plan.granted', { date: formatDate(paidThrough) })}
      </Typography>
      <Stack direction="row" sx={{ flexWrap: 'wrap', gap: 1 }}>
        <Button variant="contained" onClick={() => setStep('grant')}>
          {t('plan.grant.title')}
        </Button>
        {plan === 'pro' && (
          <Button variant="outlined" color="error" onClick={() => setStep('end')}>
            {t('plan.end.title')}
          </Button>
        )}
      </Stack>
      {step && <PlanDialog learnerId={id} step={step} onClose={() => setStep(undefined)} />}
    </Panel>
  );
}

function PlanRecord({ learnerId }: { learnerId: string }) {
  const t = useTranslate();
  const query = useApi<PlanChangeRecord[]>(`learners/${learnerId}/plan-changes`);
  return (
    <Panel title={t('plan.record')}>
      {query.data?.length === 0 && (
        <Typography color="textSecondary">{t('plan.noRecord')}</Typography>
      )}
      <Loaded query={query}>
        {changes =>
          changes.map(({ id, through, note, editor, createdAt }) => (
            <Box key={id} sx={{ overflowWrap: 'anywhere' }}>
              <Typography variant="h3">
                {through ? t('plan.granted', { date: formatDate(through) }) : t('plan.ended')}
              </Typography>
              <Typography>{note}</Typography>
              <Typography variant="body2" color="textSecondary">
                {editor ?? t('history.formerEditor')} · {formatTime(createdAt)}
              </Typography>
            </Box>
          ))
        }
      </Loaded>
    </Panel>
  );
}

export function LearnerPage() {
  const t = useTranslate();
  const { id = '' } = useParams();
  const query = useGetOne<LearnerRecord>('learners', { id });
  return (
    <Page title={query.data?.email ?? t('plan.learner')} backTo="learners">
      <Loaded query={query}>
        {learner => (
          <Stack sx={{ gap: 2, maxWidth: size.reading }}>
            <CurrentPlan learner={learner} />
            <PlanRecord learnerId={learner.id} />
          </Stack>
        )}
      </Loaded>
    </Page>
  );
}
