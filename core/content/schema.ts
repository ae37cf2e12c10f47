import * as z from 'zod';
import { figureSchema } from './figure';
import { TRACKS } from './tracks';

/** PostgreSQL can store neither a NUL nor half of a surrogate pair. */
const isStorable = (value: string) => !value.includes('\0') && !/[\ud800-\udfff]/u.test(value);

export const textSchema = (max: number) =>
  z
    .string()
    .trim()
    .min(1, 'Required')
    .max(max, `At most ${max} characters`)
    .refine(isStorable, 'Contains a character that is not text');

export const contentIdSchema = z
  .string()
  .max(100)
  .regex(
    /^[a-z0-9]+(-[a-z0-9]+)+$/,
    'Use lower-case letters and digits joined by hyphens, such as rbt-a1-q01',
  );
export const optionIdSchema = z.string().regex(/^[a-z0-9]{1,8}$/, 'Not an option id');
export const trackSchema = z.enum(TRACKS);

export const domainSchema = z.object({
  id: contentIdSchema,
  track: trackSchema,
  code: textSchema(4),
  name: textSchema(120),
  weight: z.number().min(0).max(1),
});

export const taskSchema = z.object({
  id: contentIdSchema,
  domainId: contentIdSchema,
  code: textSchema(8),
  text: textSchema(200),
  covers: z.array(textSchema(120)).max(40),
});

export const lessonSchema = z.object({
  id: contentIdSchema,
  taskIds: z.array(contentIdSchema).min(1).max(10),
  title: textSchema(120),
  body: textSchema(20_000),
  figures: z.record(textSchema(60), figureSchema).optional(),
  updatedAt: z.iso.datetime(),
});

/** The key's `whyWrong` is empty. */
export const optionSchema = z.object({
  id: optionIdSchema,
  text: textSchema(400),
  whyWrong: z.union([z.literal(''), textSchema(800)]),
});

export const questionSchema = z.object({
  id: contentIdSchema,
  taskId: contentIdSchema,
  kind: z.enum(['standard', 'scenario']),
  level: z.enum(['recall', 'apply', 'analyze']),
  stem: textSchema(1000),
  vignette: textSchema(2000).optional(),
  figure: figureSchema.optional(),
  options: z.array(optionSchema).length(4, 'A question has four options'),
  correctId: optionIdSchema,
  rationale: textSchema(1500),
});

export const flashcardSchema = z.object({
  id: contentIdSchema,
  taskId: contentIdSchema,
  front: textSchema(300),
  back: textSchema(200),
});

export const glossaryTermSchema = z.object({
  id: contentIdSchema,
  term: textSchema(100),
  aliases: z.array(textSchema(100)).max(12),
  definition: textSchema(600),
  /** The lesson that teaches the term comes first. */
  lessonIds: z.array(contentIdSchema).min(1, 'Link at least one lesson'),
});

export const courseSchema = z.object({
  domains: z.array(domainSchema),
  tasks: z.array(taskSchema),
  lessons: z.array(lessonSchema),
  questions: z.array(questionSchema),
  flashcards: z.array(flashcardSchema),
  glossary: z.array(glossaryTermSchema),
});

export type Domain = z.infer<typeof domainSchema>;
export type Task = z.infer<typeof taskSchema>;
export type Lesson = z.infer<typeof lessonSchema>;
export type Option = z.infer<typeof optionSchema>;
export type Question = z.infer<typeof questionSchema>;
export type Flashcard = z.infer<typeof flashcardSchema>;
export type GlossaryTerm = z.infer<typeof glossaryTermSchema>;
export type Course = z.infer<typeof courseSchema>;
export type ContentKind = keyof Course;
export type ContentItem<Kind extends ContentKind = ContentKind> = Course[Kind][number];
