import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SPRINT_TIME } from '../../../../core/study/sprint';
import { SECOND } from '../../../../core/time/dates';
import { ProgressBar } from '../../../components/Progress';
import { Row, Stack } from '../../../components/Stack';
import { TimerText } from '../../../components/TimerText';

const TICK = 0.1 * SECOND;
const FULL = SPRINT_TIME / SECOND;

/** `deadline` is on `performance.now()`, which no correction of the clock can move. */
export function SprintClock({ deadline, onTimeUp }: { deadline: number; onTimeUp: () => void }) {
  const { t } = useTranslation();
  const [seconds, setSeconds] = useState(FULL);
  const timeUp = useEffectEvent(onTimeUp);

  useEffect(() => {
    const ticking = setInterval(() => {
      const left = deadline - performance.now();
      if (left > 0) return setSeconds(Math.ceil(left / SECOND));
      clearInterval(ticking);
      timeUp();
    }, TICK);
    return () => clearInterval(ticking);
  }, [deadline]);

  return (
    <Row>
      <Stack grow>
        <ProgressBar label={t('sprint.timeLeft')} value={seconds} max={FULL} />
      </Stack>
      <TimerText variant="title" label={t('sprint.timeLeft')} seconds={seconds} />
    </Row>
  );
}
