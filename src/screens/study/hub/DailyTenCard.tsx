import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { DAILY_GOAL } from '../../../../core/ledger/post';
import { Button } from '../../../components/Button';
import { CreamCard } from '../../../components/Card';
import { ProgressRing } from '../../../components/Progress';
import { Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';

function stageOf(done: number) {
  if (done === 0) return 'fresh';
  return done < DAILY_GOAL ? 'begun' : 'done';
}

export function DailyTenCard({ done }: { done: number }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const stage = stageOf(done);
  const progress = { done, total: DAILY_GOAL };
  return (
    <CreamCard>
      <Row>
        <Stack grow gap="xs">
          <Text variant="subtitle" weight="bold" heading={2}>
            {t('navigation.DailyTen')}
          </Text>
          <Text variant="small">{t(`study.daily.${stage}`, { count: DAILY_GOAL - done })}</Text>
        </Stack>
        <ProgressRing size={68} label={t('run.progress', progress)} value={done} max={DAILY_GOAL}>
          <Text variant="label" weight="bold">
            {t('study.daily.count', progress)}
          </Text>
        </ProgressRing>
      </Row>
      <Button
        variant={stage === 'done' ? 'outlined' : 'main'}
        label={t(`study.daily.action.${stage}`)}
        onPress={() => navigation.navigate('DailyTen')}
      />
    </CreamCard>
  );
}
