import { useNavigation } from '@react-navigation/native';
import { sortBy } from 'es-toolkit';
import { useTranslation } from 'react-i18next';
import type { MockResult } from '../../../../core/mocks/mock';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { SectionTitle } from '../../../components/SectionTitle';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useCourse } from '../../../hooks/useStudyDay';
import { FirstFew } from '../FirstFew';

type TaskTally = NonNullable<MockResult['tasks']>[number];

export function TaskResults({ tasks }: Pick<MockResult, 'tasks'>) {
  const { t } = useTranslation();
  const mostMissedFirst = sortBy(tasks ?? [], [row => row.correct - row.total, 'correct']);
  return (
    <Stack role="region" aria-label={t('mocks.result.tasks')}>
      <SectionTitle title={t('mocks.result.tasks')} />
      <Card>
        <Text variant="small" color="secondary">
          {t(tasks ? 'mocks.result.tasksOrder' : 'mocks.result.tasksPending')}
        </Text>
        <FirstFew>
          {mostMissedFirst.map(row => (
            <TaskRow key={row.taskId} {...row} />
          ))}
        </FirstFew>
      </Card>
    </Stack>
  );
}

function TaskRow({ taskId, correct, total }: TaskTally) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { catalog } = useCourse();
  const task = catalog.task(taskId);
  const lesson = catalog.lessonOfTask(taskId);
  return (
    <ListRow
      plain
      title={
        task ? t('mocks.coded', { code: task.code, name: task.text }) : t('mocks.result.retired')
      }
      right={
        <Badge
          tone={correct === total ? 'success' : 'neutral'}
          label={t('mocks.tally', { correct, total })}
        />
      }
      onPress={lesson && (() => navigation.navigate('Lesson', { lessonId: lesson.id }))}
    />
  );
}
