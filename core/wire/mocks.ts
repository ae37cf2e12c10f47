import * as z from 'zod';
import { contentIdSchema, optionIdSchema, trackSchema } from '../content/schema';
import { mockKindSchema, timeSchema } from './fields';
import { mockScoreSchema } from './records';

export const mockRequestSchema = z.object({ kind: mockKindSchema });

export const startedMockSchema = z.object({
  id: z.string(),
  kind: mockKindSchema,
  track: trackSchema,
  questionIds: z.array(z.string()),
  startedAt: timeSchema,
  durationSec: z.int(),
});

export const mockSubmissionSchema = z.object({
  answers: z.record(contentIdSchema, optionIdSchema).default({}),
  /** When each answer was given, by question. One without a time counts as given now. */
  answeredAt: z.record(contentIdSchema, timeSchema).default({}),
});

export const scoredMockSchema = mockScoreSchema.extend({
  id: z.string(),
  answered: z.int(),
  submittedAt: timeSchema,
});

export type StartedMock = z.infer<typeof startedMockSchema>;
export type MockSubmission = z.infer<typeof mockSubmissionSchema>;
export type ScoredMock = z.infer<typeof scoredMockSchema>;
