import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import { useTranslation } from 'react-i18next';
import type { Question } from '../../../core/content/schema';
import { useCourse } from '../../hooks/useStudyDay';
import type { ScreenProps } from '../../navigation/routes';
import { Card } from '../Card';
import { Divider } from '../Divider';
import { ListRow } from '../ListRow';
import { ReportProblem } from '../ReportProblem';
import { Row, Stack } from '../Stack';
import { MarkChip } from './MarkChip';

interface ExplanationLinksProps {
  question: Question;
  /** Left out for a question that went unanswered. */
  chosenId?: string;
  /** Asks in place, where the coach is already open. */
  onAsk?: () => void;
}

/** The footer of an explanation. Its links are pushed, so that Back returns to the question. */
export function ExplanationLinks({ question, chosenId, onAsk }: ExplanationLinksProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'Tabs'>['navigation']>();
  const lesson = useCourse().catalog.lessonOfTask(question.taskId);
  const params = { questionId: question.id, ...(chosenId && { chosenId }) };
  return (
    <Stack>
      <Row wrap gap="sm" justify="center">
        <MarkChip kind="bookmark" questionId={question.id} />
        {!!chosenId && <MarkChip kind="guess" questionId={question.id} />}
      </Row>
      <Card>
        {lesson && (
          <>
            <ListRow
              plain
              icon={BookOpen}
              title={t('explanation.lesson')}
              hint={lesson.title}
              onPress={() => navigation.push('Lesson', { lessonId: lesson.id })}
            />
            <Divider />
          </>
        )}
        <ListRow
          plain
          icon={MessageCircle}
          tone="ink"
          title={t('explanation.coach')}
          onPress={onAsk ?? (() => navigation.push('Tabs', { screen: 'Coach', params }))}
        />
      </Card>
      <ReportProblem itemId={question.id} />
    </Stack>
  );
}
