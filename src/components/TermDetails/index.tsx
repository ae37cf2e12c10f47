import BookOpen from 'lucide-react-native/icons/book-open';
import { useTranslation } from 'react-i18next';
import type { GlossaryTerm, Lesson } from '../../../core/content/schema';
import { ListRow } from '../ListRow';
import { Stack } from '../Stack';
import { Text } from '../Text';

interface TermDetailsProps {
  term: Pick<GlossaryTerm, 'definition' | 'aliases'>;
  lessons: Pick<Lesson, 'id' | 'title'>[];
  onOpenLesson?: (lessonId: string) => void;
}

/** A glossary term's definition, its other names and the lessons that teach it. */
export function TermDetails({ term, lessons, onOpenLesson }: TermDetailsProps) {
  const { t } = useTranslation();
  return (
    <Stack gap="md">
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
            <ListRow
              key={id}
              plain
              icon={BookOpen}
              title={title}
              onPress={onOpenLesson && (() => onOpenLesson(id))}
            />
          ))}
        </Stack>
      )}
    </Stack>
  );
}
