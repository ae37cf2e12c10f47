import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { CoachMessage } from '../../../../core/wire/coach';
import { Button } from '../../../components/Button';
import { HeldBackNote } from '../../../components/HeldBackNote';
import { Icon } from '../../../components/Icon';
import { Markdown } from '../../../components/Markdown';
import { Row } from '../../../components/Stack';
import { Touchable } from '../../../components/Touchable';
import { useCourse } from '../../../hooks/useStudyDay';
import { useLargeText } from '../../../theme';
import { CoachBubble, LearnerBubble } from './Bubble';
import { LessonChip } from './LessonChip';

function Reply({ message: { text, mode, lessonRefs } }: { message: CoachMessage }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { catalog } = useCourse();
  // A quiz's lesson comes with its explanation, since the title could give the answer away.
  const lessons = mode === 'quiz' ? [] : compact(lessonRefs.map(catalog.lesson));
  return (
    <>
      <Markdown inertLinks source={text} />
      {lessons.length > 0 && (
        <Row wrap gap="sm">
          {lessons.map(lesson => (
            <LessonChip key={lesson.id} lesson={lesson} />
          ))}
        </Row>
      )}
      {mode === 'plan' && (
        <Button
          small
          variant="gold"
          icon={CalendarCheck}
          label={t('coach.openPlan')}
          onPress={() => navigation.navigate('StudyPlan')}
        />
      )}
    </>
  );
}

interface MessageProps {
  message: CoachMessage;
  /** It explains a question of an open mock. */
  heldBack: boolean;
  onDelete(): void;
}

export function Message({ message, heldBack, onDelete }: MessageProps) {
  const { t } = useTranslation();
  const isOwn = message.role === 'user';
  const large = useLargeText();
  return (
    <Row wrap={large} align="flex-end" style={[styles.row, isOwn && styles.own]}>
      {isOwn ? (
        <LearnerBubble words={message} />
      ) : (
        <CoachBubble>
          {heldBack ? (
            <HeldBackNote message={t('coach.replyHeldBack')} />
          ) : (
            <Reply message={message} />
          )}
        </CoachBubble>
      )}
      <Touchable
        aria-label={t(`coach.delete.${message.role}`)}
        onPress={onDelete}
        style={styles.delete}
      >
        <Icon icon={Trash} size={16} color="secondary" />
      </Touchable>
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { gap: 0 },
  own: { flexDirection: 'row-reverse' },
  delete: { alignItems: 'center', justifyContent: 'center' },
});
