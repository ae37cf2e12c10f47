import { memo, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { TimerText } from '../../../components/TimerText';
import { announce } from '../../../hooks/announce';
import { closeOverdueMock } from '../closeOverdueMock';
import { useSecondsLeft } from '../useSecondsLeft';

const LOW_MINUTES = 5;

/** Ticks by itself, so the question never redraws for it. At zero it submits the mock. */
export const MockTimer = memo(function MockTimer({
  mockId,
  deadline,
}: {
  mockId: string;
  deadline: number;
}) {
  const { t } = useTranslation();
  const seconds = useSecondsLeft(deadline);
  const low = seconds < LOW_MINUTES * 60;
  const up = seconds === 0;

  useEffect(() => {
    if (up) closeOverdueMock(mockId);
    else if (low) announce(t('mocks.runner.lowTime', { minutes: LOW_MINUTES }));
  }, [up, low, mockId, t]);

  return (
    <TimerText label={t('mocks.timeLeft')} seconds={seconds} color={low ? 'danger' : 'text'} />
  );
});
