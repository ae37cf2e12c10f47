import type { ComponentType } from 'react';
import { OPTION_IDS } from '../../core/editing/typedItem';
import type { EditableKind } from '../../core/wire/admin';
import { CardFields, LessonFields, TaskFields, TermFields } from './ItemFields';
import { LessonPreview } from './LessonPreview';
import { CardPreview, QuestionPreview, TermPreview } from './Previews';
import { QuestionFields } from './QuestionFields';

interface KindParts {
  /** The field that names an item in its list. */
  titleField: string;
  blank?: object;
  Fields: ComponentType;
  Preview?: ComponentType;
}

export const KINDS: Record<EditableKind, KindParts> = {
  questions: {
    titleField: 'stem',
    blank: { level: 'apply', options: OPTION_IDS.map(id => ({ id, text: '', whyWrong: '' })) },
    Fields: QuestionFields,
    Preview: QuestionPreview,
  },
  lessons: { titleField: 'title', Fields: LessonFields, Preview: LessonPreview },
  flashcards: { titleField: 'front', Fields: CardFields, Preview: CardPreview },
  glossary: { titleField: 'term', Fields: TermFields, Preview: TermPreview },
  tasks: { titleField: 'text', Fields: TaskFields },
};
