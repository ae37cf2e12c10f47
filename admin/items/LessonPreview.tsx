import { Stack, Typography } from '@mui/material';
import { useDeferredValue, useMemo } from 'react';
import { useNotify, useTranslate } from 'react-admin';
import { useWatch } from 'react-hook-form';
import { LESSON_WORDS, lessonLength } from '../../core/content/itemChecks';
import type { Lesson } from '../../core/content/schema';
import { termFinder } from '../../core/content/terms';
import { Markdown } from '../../src/components/Markdown';
import { isDrawable } from '../figures/FigureInputs';
import { useEvery } from './LinkInputs';

export function LessonPreview() {
  const t = useTranslate();
  const notify = useNotify();
  const title = useWatch<Partial<Lesson>, 'title'>({ name: 'title' });
  const body = useDeferredValue(useWatch<Partial<Lesson>, 'body'>({ name: 'body' }) ?? '');
  const figures = useDeferredValue(useWatch<Partial<Lesson>, 'figures'>({ name: 'figures' }));
  const { data: glossary } = useEvery('glossary');

  // Held between keystrokes, so that typing never waits for the lesson to be drawn.
  const lesson = useMemo(
    () => (
      <Markdown
        source={body}
        figures={Object.fromEntries(
          Object.entries(figures ?? {}).filter(([, figure]) => isDrawable(figure)),
        )}
        findTerm={termFinder(
          glossary?.filter(({ status }) => status === 'published' || status === 'revised') ?? [],
        )}
        onTermPress={({ term, definition }) =>
          notify('preview.term', { messageArgs: { term, definition } })
        }
      />
    ),
    [body, figures, glossary, notify],
  );

  return (
    <Stack sx={{ gap: 1 }}>
      <Typography variant="caption" color="textSecondary">
        {t('preview.words', { words: lessonLength(body), ...LESSON_WORDS })}
      </Typography>
      <Typography variant="h1" component="p">
        {title}
      </Typography>
      {lesson}
    </Stack>
  );
}
