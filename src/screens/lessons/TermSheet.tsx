import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useTranslation } from 'react-i18next';
import type { GlossaryTerm } from '../../../core/content/schema';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Stack } from '../../components/Stack';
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
      <Text>{term.definition}</Text>
      {term.aliases.length > 0 && (
        <Text variant="small" color="secondary">
          {t('lessons.glossary.aliases', { names: term.aliases.join(', ') })}
        </Text>
      )}
      {lessons.length > 0 && (
        <Stack gap="sm">
          <Text variant="label" weight="semiBold" heading={3}>
            {t('lessons.glossary.lessons')}
          </Text>
          {lessons.map(({ id, title }) => (
            <ListRow key={id} plain icon={BookOpen} title={title} onPress={() => open(id)} />
          ))}
        </Stack>
      )}
      {lessons.length === 0 && !openLessonId && (
        <Text variant="small" color="secondary">
          {t('lessons.glossary.noLesson', { track })}
        </Text>
      )}
    </Sheet>
  );
}
