import { existsSync, readFileSync, statSync } from 'node:fs';
import path from 'node:path';
import { sumBy, uniq } from 'es-toolkit';
import { load } from 'js-yaml';
import * as z from 'zod';
import {
  flashcardSchema,
  glossaryTermSchema,
  lessonSchema,
  optionSchema,
  questionSchema,
  taskSchema,
  type Course,
  type Question,
} from '../../core/content/schema';
import { linkedTermNames, termFinder, termKey } from '../../core/content/terms';
import { TRACKS } from '../../core/content/tracks';

const outlineFile = z.object({
  domains: z.array(
    z.object({
      code: z.string(),
      name: z.string(),
      scoredQuestions: z.int().positive(),
      tasks: z.array(taskSchema.pick({ code: true, text: true, covers: true })),
    }),
  ),
});
const lessonFile = lessonSchema.pick({ title: true, figures: true, body: true }).strict();
const cardsFile = z.array(flashcardSchema.omit({ taskId: true }).strict());
const termsFile = z.array(
  glossaryTermSchema
    .pick({ term: true, definition: true, aliases: true })
    .partial({ aliases: true })
    .strict(),
);
const writtenQuestion = questionSchema
  .omit({ taskId: true, kind: true, correctId: true })
  .extend({
    options: z
      .array(
        optionSchema
          .omit({ id: true })
          .partial({ whyWrong: true })
          .extend({ correct: z.literal(true).optional() })
          .strict(),
      )
      .length(4)
      .refine(
        options => options.filter(option => option.correct).length === 1,
        'Mark exactly one option correct',
      ),
  })
  .strict();

const optionIdAt = (position: number) => 'abcd'.charAt(position);

function toQuestion(
  { id, options, ...rest }: z.infer<typeof writtenQuestion>,
  taskId: string,
): Question {
  return {
    id,
    taskId,
    kind: rest.vignette ? 'scenario' : 'standard',
    ...rest,
    options: options.map(({ text, whyWrong = '' }, position) => ({
      id: optionIdAt(position),
      text,
      whyWrong,
    })),
    correctId: optionIdAt(options.findIndex(option => option.correct)),
  };
}

function parseFrontMatter(source: string): unknown {
  const [, header = '', body = ''] = /^---\r?\n(.*?)\r?\n---\r?\n(.*)$/s.exec(source) ?? [];
  return Object.assign({ body }, load(header));
}

/** A term belongs to the lesson beside it, and to every lesson that marks it. */
function linkTermsToLessons({ glossary, lessons }: Course): void {
  const findTerm = termFinder(glossary);
  for (const lesson of lessons) {
    for (const entry of linkedTermNames(lesson.body).map(findTerm)) {
      if (entry) entry.lessonIds = uniq([...entry.lessonIds, lesson.id]);
    }
  }
}

function refuse(file: string, message: string): never {
  throw new Error(`${file}: ${message}`);
}

/** Reads a course folder into the shape of `GET /content`. */
export function readCourse(
  root: string,
  onBadFile: (file: string, message: string) => void = refuse,
): Course {
  function read<Value>(
    file: string,
    schema: z.ZodType<Value>,
    decode: (source: string) => unknown = load,
  ): Value | undefined {
    const location = path.join(root, file);
    if (!existsSync(location)) return undefined;
    try {
      return schema.parse(decode(readFileSync(location, 'utf8')));
    } catch (error) {
      onBadFile(file, error instanceof z.ZodError ? z.prettifyError(error) : String(error));
      return undefined;
    }
  }

  const course: Course = {
    domains: [],
    tasks: [],
    lessons: [],
    questions: [],
    flashcards: [],
    glossary: [],
  };

  function readTask(folder: string, taskId: string): void {
    const lessonId = `${taskId}-lesson`;
    const lesson = read(`${folder}/lesson.md`, lessonFile, parseFrontMatter);
    if (lesson) {
      const updatedAt = statSync(path.join(root, folder, 'lesson.md')).mtime.toISOString();
      course.lessons.push({ id: lessonId, taskIds: [taskId], ...lesson, updatedAt });
    }
    for (const question of read(`${folder}/questions.yaml`, z.array(writtenQuestion)) ?? []) {
      course.questions.push(toQuestion(question, taskId));
    }
    for (const card of read(`${folder}/cards.yaml`, cardsFile) ?? [])
      course.flashcards.push({ ...card, taskId });
    for (const { term, aliases = [], definition } of read(`${folder}/terms.yaml`, termsFile) ??
      []) {
      const id = `term-${termKey(term.replaceAll('+', ' plus')).replaceAll(' ', '-')}`;
      course.glossary.push({ id, term, aliases, definition, lessonIds: [lessonId] });
    }
  }

  for (const track of TRACKS) {
    const prefix = track.toLowerCase();
    const idOf = (code: string) => `${prefix}-${code.replace('.', '').toLowerCase()}`;
    const outlinePath = `${prefix}/outline.yaml`;
    const { domains } =
      read(outlinePath, outlineFile) ?? refuse(outlinePath, 'The outline is missing');
    const scoredTotal = sumBy(domains, domain => domain.scoredQuestions);
    for (const { code, name, scoredQuestions, tasks } of domains) {
      course.domains.push({
        id: idOf(code),
        track,
        code,
        name,
        weight: scoredQuestions / scoredTotal,
      });
      for (const task of tasks) {
        course.tasks.push({ id: idOf(task.code), domainId: idOf(code), ...task });
        readTask(`${prefix}/${task.code}`, idOf(task.code));
      }
    }
  }
  linkTermsToLessons(course);
  return course;
}
