import { CommonActions, useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { StepKind } from '../../../../core/coach/planSteps';
import type { PlannedStep } from '../../../../core/coach/planView';
import { IconDisc } from '../../../components/Icon';
import { ListRow } from '../../../components/ListRow';
import { Row, Stack } from '../../../components/Stack';
import { Touchable } from '../../../components/Touchable';
import type { LearnerParams } from '../../../navigation/routes';
import { setMark } from '../../../store/study';
import { radius, space, themedStyles } from '../../../theme';

type Destination = {
  [Name in keyof LearnerParams]: [Name, LearnerParams[Name]?];
}[keyof LearnerParams];

const DESTINATIONS: Record<StepKind, (targetId: string) => Destination> = {
  lesson: lessonId => ['Lesson', { lessonId }],
  topic: taskId => ['Practice', { taskId }],
  domain: domainId => ['Practice', { domainId }],
  cards: () => ['Flashcards'],
  quickMock: () => ['MockHub'],
  fullMock: () => ['MockHub'],
  misses: () => ['ReviewRun', { from: 'missed' }],
  sweep: () => ['ReviewRun', { from: 'sweep' }],
  warmUp: () => ['Flashcards'],
};

const BOX = 28;

export function StepRow({ step, carried }: { step: PlannedStep; carried: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const { kind, targetId, subject, tickId, plannedFor, doneOn } = step;
  const title = t(`studyPlan.step.${kind}.title`, { subject });
  const hint = t(`studyPlan.step.${kind}.hint`);
  const [screen, params] = DESTINATIONS[kind](targetId);
  return (
    <Row gap="xs" role="listitem">
      <Touchable
        guarded
        role="checkbox"
        aria-checked={!!doneOn}
        aria-label={t('studyPlan.tick', { title, hint })}
        onPress={() => setMark('planStep', tickId, !doneOn)}
        style={styles.tick}
      >
        {doneOn ? <IconDisc icon={Check} tone="main" size={BOX} /> : <View style={styles.box} />}
      </Touchable>
      <Stack grow>
        <ListRow
          plain
          title={title}
          hint={
            carried
              ? t('studyPlan.from', { hint, date: moment(plannedFor).format('MMM\u00a0D') })
              : hint
          }
          onPress={() => navigation.dispatch(CommonActions.navigate(screen, params))}
        />
      </Stack>
    </Row>
  );
}

const useStyles = themedStyles(colors => ({
  tick: { marginLeft: -space.sm, alignItems: 'center', justifyContent: 'center' },
  box: {
    width: BOX,
    height: BOX,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.edge,
  },
}));
