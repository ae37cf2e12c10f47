import TimerOff from 'lucide-react-native/icons/timer-off';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { MockResult } from '../../../../core/mocks/mock';
import { Badge } from '../../../components/Badge';
import { CreamCard } from '../../../components/Card';
import { ProgressRing } from '../../../components/Progress';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { announce } from '../../../hooks/announce';
import { space } from '../../../theme';

export function ScoreCard({ result, caption }: { result: MockResult; caption: string }) {
  const { t } = useTranslation();
  const { correct, total, state } = result;
  const answered = result.answers.length;
  const percent = Math.round(result.score);
  const score = t('mocks.result.score', { percent });

  useEffect(() => announce(score), [score]);

  return (
    <CreamCard style={styles.card}>
      <ProgressRing size={136} label={score} value={correct} max={total}>
        <Text variant="display">{t('mocks.percent', { percent })}</Text>
      </ProgressRing>
      <Stack gap="xs" style={styles.words}>
        <Text variant="subtitle" weight="bold" heading={2} center>
          {t('mocks.correct', { correct, total })}
        </Text>
        <Text variant="label" center>
          {caption}
        </Text>
        <Text variant="small" center>
          {t('mocks.answered', { answered, total })}
        </Text>
        {answered < total && (
          <Text variant="small" center>
            {t('mocks.result.blank', { count: total - answered })}
          </Text>
        )}
      </Stack>
      {state === 'expired' && (
        <Badge tone="ink" icon={TimerOff} label={t('mocks.result.expired')} />
      )}
    </CreamCard>
  );
}

const styles = StyleSheet.create({
  card: { alignItems: 'center', paddingVertical: space.lg },
  words: { alignSelf: 'stretch' },
});
