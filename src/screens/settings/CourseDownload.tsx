import { useTranslation } from 'react-i18next';
import { Callout } from '../../components/Callout';
import { ProgressBar } from '../../components/Progress';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { syncNow } from '../../store/account';
import { useOnline } from '../../store/connection';
import { useLearner, useTrack } from '../../store/learner';

/** Shows until the course of the learner's track is on the device. */
export function CourseDownload() {
  const { t } = useTranslation();
  const track = useTrack();
  const online = useOnline();
  const { catalog, progress } = useLearner(state => state.course);
  const failure = useLearner(state => state.syncFailure);
  if (!track || catalog || progress === null) return null;

  const setback = online ? failure?.message : t('settings.exam.courseOffline', { track });
  const label = t('navigation.gate.course', { track });
  return setback ? (
    <Callout
      tone="warning"
      message={setback}
      action={{ label: t('common.retry'), onPress: syncNow }}
    />
  ) : (
    <Stack gap="sm">
      <Text variant="label">{label}</Text>
      <ProgressBar label={label} value={progress} />
    </Stack>
  );
}
