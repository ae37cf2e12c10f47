import { uniq } from 'es-toolkit';
import * as z from 'zod';
import { figureSchema } from '../content/figure';
import type { ItemProblem } from '../content/itemChecks';
import { courseSchema, questionSchema, type ContentItem } from '../content/schema';
import type { EditableKind } from '../wire/admin';

export const OPTION_IDS = ['a', 'b', 'c', 'd'];

const tidy = (typed: string) =>
  typed
    .replace(/\r\n?|\v/g, '\n')
    .replace(/[^\P{Zs} ]/gu, ' ')
    .normalize()
    .trim();

/** Control codes, and the mark that a bad conversion leaves in place of a letter. */
const GARBLED = /[^\P{Cc}\n\t]|\uFFFD/u;

const NOT_TEXT = 'Contains a character that is not text';

const text = z
  .string()
  .nullish()
  .transform(typed => tidy(typed ?? ''))
  .refine(typed => !GARBLED.test(typed), NOT_TEXT);

const list = z
  .array(text)
  .nullish()
  .transform(typed => uniq(typed ?? []).filter(Boolean));

/** JSON writes control codes and broken characters, and nothing else, as \u escapes. */
const typedFigure = z
  .looseObject({}, 'Not a figure. Leave it as it was exported, or draw it in the editor')
  .refine(figure => !/(?<!\\)\\u[\da-f]{4}/.test(JSON.stringify(figure)), NOT_TEXT)
  .pipe(figureSchema);

const typedQuestion = z
  .object({
    id: text,
    taskId: text,
    kind: questionSchema.shape.kind.nullish(),
    level: z.enum(questionSchema.shape.level.options, 'Use recall, apply or analyze').nullish(),
    vignette: text,
    figure: typedFigure.nullish(),
    stem: text,
    options: z
      .array(z.object({ id: text, text, whyWrong: text }))
      .length(OPTION_IDS.length, 'A question has four options'),
    correctId: text,
    rationale: text,
  })
  .transform(({ kind, level, vignette, figure, options, ...rest }): ContentItem<'questions'> => ({
    ...rest,
    kind: kind ?? (vignette ? 'scenario' : 'standard'),
    level: level ?? 'apply',
    ...(vignette ? { vignette } : {}),
    ...(figure && { figure }),
    options: options.map((option, position) => {
      const id = option.id || (OPTION_IDS[position] ?? '');
      return { id, text: option.text, whyWrong: id === rest.correctId ? '' : option.whyWrong };
    }),
  }));

/** Tidies what an editor typed into the shape of an item, which may still have blanks. */
const TYPED_ITEMS: Record<EditableKind, z.ZodType<ContentItem>> = {
  questions: typedQuestion,
  lessons: z
    .object({
      id: text,
      taskIds: list,
      title: text,
      body: text,
      figures: z.record(z.string(), typedFigure).nullish(),
      updatedAt: text,
    })
    .transform(({ figures, ...lesson }) =>
      figures && Object.keys(figures).length > 0 ? { ...lesson, figures } : lesson,
    ),
  flashcards: z.object({ id: text, taskId: text, front: text, back: text }),
  glossary: z.object({ id: text, term: text, aliases: list, definition: text, lessonIds: list }),
  tasks: z.object({ id: text, domainId: text, code: text, text, covers: list }),
};

export const problemsOf = (issues: readonly z.core.$ZodIssue[] = []): ItemProblem[] =>
  issues.map(({ path, message }) => ({ field: path.join('.'), message }));

const isBlank = ({ input }: z.core.$ZodIssue) =>
  input === '' || (Array.isArray(input) && input.length === 0);

export interface TypedItem {
  /** Absent if what was typed does not have an item's shape. */
  item?: ContentItem;
  /** What even a draft may not hold. */
  faults: ItemProblem[];
  /** The fields to fill in before publishing. */
  blanks: ItemProblem[];
}

export function readTypedItem(kind: EditableKind, typed: unknown): TypedItem {
  const { data: item, error } = TYPED_ITEMS[kind].safeParse(typed);
  if (!item) return { faults: problemsOf(error?.issues), blanks: [] };
  const schema: z.ZodType = courseSchema.shape[kind].element;
  const issues = schema.safeParse(item, { reportInput: true }).error?.issues ?? [];
  return {
    item,
    faults: problemsOf(issues.filter(issue => !isBlank(issue))),
    blanks: problemsOf(issues.filter(isBlank)).map(({ field }) => ({
      field,
      message: field === 'correctId' ? 'Choose the right answer' : 'Required',
    })),
  };
}
