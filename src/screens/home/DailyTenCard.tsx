import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Domain } from '../../../core/content/schema';
import { DAILY_GOAL } from '../../../core/ledger/post';
import { isExamWeek } from '../../../core/readiness/pace';
import { Button } from '../../components/Button';
import { CreamCard } from '../../components/Card';
import { Drawing } from '../../components/Drawing';
import { ProgressBar } from '../../components/Progress';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useStudyDay } from '../../hooks/useStudyDay';
import { useLearner } from '../../store/learner';
import { StudyNextButton } from '../readiness/StudyNextButton';
import { useSweep } from '../readiness/useSweep';

/** Home's one next step: today's set, then the exam week's sweep or the domain to study next. */
export function DailyTenCard({ done, studyNext }: { done: number; studyNext?: Domain }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const finished = done === DAILY_GOAL;
  const stage = done ? 'begun' : 'fresh';
  const progress = t('home.daily.progress', { done, goal: DAILY_GOAL });
  return (
    <CreamCard>
      <Row>
        <Stack gap="xs" grow>
          <Text variant="title" heading={2}>
            {t('navigation.DailyTen')}
          </Text>
          <Text variant="small">{t(`home.daily.${finished ? 'finished' : stage}`)}</Text>
        </Stack>
        <Drawing name={finished ? 'trophy' : 'cards'} width={112} />
      </Row>
      <Row>
        <Stack grow>
          <ProgressBar label={progress} value={done} max={DAILY_GOAL} />
        </Stack>
        <Text variant="label" weight="semiBold">
          {progress}
        </Text>
      </Row>
      {finished ? (
        <AfterDailyTen studyNext={studyNext} />
      ) : (
        <Button
          label={t(done ? 'home.daily.continue' : 'home.daily.start')}
          onPress={() => navigation.navigate('DailyTen')}
        />
      )}
    </CreamCard>
  );
}

function AfterDailyTen({ studyNext }: { studyNext?: Domain }) {
  const sweep = useSweep();
  const day = useStudyDay();
  // The digest cannot tell of a sweep, and the button must not change under a finger.
  if (useLearner(state => state.digest) && isExamWeek(day)) return null;
  if (sweep) return <Button label={sweep.title} onPress={sweep.onPress} />;
  return studyNext && <StudyNextButton domain={studyNext} />;
}
