import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Circle from 'lucide-react-native/icons/circle';
import CircleCheck from 'lucide-react-native/icons/circle-check';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { GlossaryTerm } from '../../../core/content/schema';
import { termFinder } from '../../../core/content/terms';
import { isMarked } from '../../../core/ledger/history';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { Header } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { Markdown } from '../../components/Markdown';
import { Page } from '../../components/Page';
import { ReportProblem } from '../../components/ReportProblem';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useLedger } from '../../hooks/useLedger';
import { useCourse } from '../../hooks/useStudyDay';
import type { ScreenProps } from '../../navigation/routes';
import { setMark } from '../../store/study';
import { space, useLargeText } from '../../theme';
import { TermSheet } from './TermSheet';

export default function LessonScreen({ route, navigation }: ScreenProps<'Lesson'>) {
  const { t } = useTranslation();
  const { catalog } = useCourse();
  const [term, setTerm] = useState<GlossaryTerm>();
  const findTerm = useMemo(() => termFinder(catalog.glossary), [catalog]);
  const large = useLargeText();
  const lesson = catalog.lesson(route.params.lessonId);
  const task = lesson?.taskIds.map(catalog.task).find(Boolean);
  const header = <Header title={t('navigation.Lesson')} parent="/lessons" />;

  if (!lesson || !task) {
    return (
      <Page header={header}>
        <EmptyState
          drawing="book"
          title={t('lessons.missing.title')}
          message={t('lessons.missing.message')}
          action={{
            label: t('lessons.missing.action'),
            onPress: () => navigation.popTo('Tabs', { screen: 'Lessons' }),
          }}
        />
      </Page>
    );
  }

  const next = catalog.lessons[catalog.lessons.indexOf(lesson) + 1];
  return (
    <Page
      header={header}
      actions={
        <Row wrap gap="sm">
          <ReadMark lessonId={lesson.id} />
          <Button
            label={t('lessons.practice')}
            onPress={() => navigation.navigate('Practice', { taskId: task.id })}
            style={styles.practice}
          />
        </Row>
      }
    >
      <Stack gap="xs">
        <Text variant="label" color="secondary">
          {t('lessons.topic', { code: task.code, domain: catalog.domain(task.domainId)?.name })}
        </Text>
        <Text variant={large ? 'subtitle' : 'title'} weight="bold" heading={2}>
          {lesson.title}
        </Text>
      </Stack>
      <Markdown
        source={lesson.body}
        figures={lesson.figures}
        findTerm={findTerm}
        onTermPress={setTerm}
      />
      <Stack style={styles.end}>
        {next && (
          <ListRow
            icon={ArrowRight}
            title={t('lessons.next')}
            hint={next.title}
            onPress={() => {
              setMark('lessonRead', lesson.id, true);
              navigation.replace('Lesson', { lessonId: next.id });
            }}
          />
        )}
        <ReportProblem itemId={lesson.id} />
      </Stack>
      {term && (
        <TermSheet term={term} openLessonId={lesson.id} onClose={() => setTerm(undefined)} />
      )}
    </Page>
  );
}

function ReadMark({ lessonId }: { lessonId: string }) {
  const { t } = useTranslation();
  const read = isMarked(useLedger(), 'lessonRead', lessonId);
  return (
    <Button
      small
      guarded
      variant="quiet"
      role="checkbox"
      aria-checked={read}
      icon={read ? CircleCheck : Circle}
      label={t(read ? 'lessons.read' : 'lessons.markRead')}
      onPress={() => setMark('lessonRead', lessonId, !read)}
      style={styles.mark}
    />
  );
}

const styles = StyleSheet.create({
  mark: { minWidth: 116 },
  practice: { flexGrow: 1, maxWidth: '100%', paddingHorizontal: space.sm },
  end: { marginTop: space.sm },
});
