import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { GlossaryTerm } from '../../../core/content/schema';
import { Sheet } from '../../components/Sheet';
import { TermDetails } from '../../components/TermDetails';
import { Text } from '../../components/Text';
import { useCourse } from '../../hooks/useStudyDay';
import type { ScreenProps } from '../../navigation/routes';

interface TermSheetProps {
  term: GlossaryTerm;
  /** The lesson under the sheet, which needs no link. */
  openLessonId?: string;
  onClose: () => void;
}

export function TermSheet({ term, openLessonId, onClose }: TermSheetProps) {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'Lesson'>['navigation']>();
  const { catalog, track } = useCourse();
  const lessons = term.lessonIds
    .filter(id => id !== openLessonId)
    .flatMap(id => catalog.lesson(id) ?? []);

  const open = (lessonId: string) => {
    onClose();
    navigation.push('Lesson', { lessonId });
  };

  return (
    <Sheet visible title={term.term} onClose={onClose}>
      <TermDetails term={term} lessons={lessons} onOpenLesson={open} />
      {lessons.length === 0 && !openLessonId && (
        <Text variant="small" color="secondary">
          {t('lessons.glossary.noLesson', { track })}
        </Text>
      )}
    </Sheet>
  );
}
