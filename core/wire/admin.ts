import * as z from 'zod';
import type { Entitlement } from '../account/entitlement';
import type { ItemProblem } from '../content/itemChecks';
import {
  domainSchema,
  textSchema,
  trackSchema,
  type ContentItem,
  type Domain,
} from '../content/schema';
import type { Track } from '../content/tracks';
import { dateSchema, reportFields } from './fields';

export const EDITABLE_KINDS = ['questions', 'lessons', 'flashcards', 'glossary', 'tasks'] as const;
export const SHEET_KINDS = ['questions', 'flashcards', 'glossary'] as const;
/** `revised` is published, with a newer draft. */
export const ITEM_STATUSES = ['published', 'revised', 'draft', 'retired'] as const;
export const REPORT_STATUSES = ['open', 'resolved', 'dismissed'] as const;
export const SHEET_LIMITS = { bytes: 10_000_000, rows: 5000 };
export const MAX_PAGE_SIZE = 5000;

export const listQuerySchema = z.object({
  q: z.string().max(200).default(''),
  sort: z.string().max(40).default('id'),
  order: z.enum(['ASC', 'DESC']).default('ASC'),
  page: z.coerce.number().int().min(1).max(1_000_000).default(1),
  perPage: z.coerce.number().int().min(1).max(MAX_PAGE_SIZE).default(25),
});

export const trackQuerySchema = listQuerySchema.extend({ track: trackSchema.optional() });
export const itemQuerySchema = trackQuerySchema.extend({
  taskId: z.string().optional(),
  status: z.enum(ITEM_STATUSES).optional(),
  has: z.enum(['vignette', 'figure']).optional(),
});
export const statisticsQuerySchema = trackQuerySchema.extend({
  flagged: z.stringbool().optional(),
  questionId: z.string().optional(),
});
export const reportQuerySchema = listQuerySchema.extend({
  status: z.enum(REPORT_STATUSES).optional(),
  reason: reportFields.reason.optional(),
  itemId: reportFields.itemId.optional(),
});

/** The version that the editor was looking at. */
const version = z.int('Send the version that you edited').min(1);
/** The item's own fields ride beside these, and are checked field by field. */
export const createItemSchema = z.looseObject({
  id: domainSchema.shape.id.optional(),
  action: z.enum(['publish', 'draft']).default('publish'),
});
export const updateItemSchema = createItemSchema.extend({ version });
export const retireItemSchema = z.object({ version });
export const weightsRequestSchema = z.object({
  version,
  domains: z.array(z.looseObject({ id: z.string() })).max(50),
});
export const reportChangeSchema = z.object({ status: z.enum(REPORT_STATUSES) });
export const planChangeSchema = z.object({
  /** The last paid day, by the learner's calendar; null ends the plan now. */
  through: dateSchema.nullable(),
  note: textSchema(300),
});

export type EditableKind = (typeof EDITABLE_KINDS)[number];
export type SheetKind = (typeof SHEET_KINDS)[number];
export type ItemStatus = (typeof ITEM_STATUSES)[number];
export type ReportStatus = (typeof REPORT_STATUSES)[number];
export type SaveAction = z.infer<typeof createItemSchema>['action'];
export type ListQuery = z.infer<typeof listQuerySchema>;
export type ItemQuery = z.infer<typeof itemQuerySchema>;
export type WeightsRequest = z.infer<typeof weightsRequestSchema>;
export type PlanChange = z.infer<typeof planChangeSchema>;

export interface ListPage<Row> {
  data: Row[];
  total: number;
}

/** An item as editors see it: its draft if it has one. */
export type ItemRecord<Item = ContentItem> = Item & {
  status: ItemStatus;
  version: number;
  savedAt: string;
  /** Its place in the outline, as in "RBT A.1". */
  place: string;
  /** The key that learners are graded by. */
  publishedKey?: string;
};

export interface WeightsRecord {
  id: Track;
  version: number;
  domains: Domain[];
}

/** The body of a 422. */
export interface FailedChecks {
  code: 'failed_checks';
  message: string;
  problems: ItemProblem[];
}

export interface SavedVersion {
  version: number;
  action: SaveAction | 'retire';
  item: object;
  fromFiles: boolean;
  /** Null for the course files, and for an editor whose account is gone. */
  editor: string | null;
  savedAt: string;
}

export interface ReportRecord {
  id: string;
  itemId: string;
  kind: string;
  title: string;
  reason: z.infer<typeof reportFields.reason>;
  note: string | null;
  status: ReportStatus;
  createdAt: string;
}

export interface LearnerRecord extends Entitlement {
  id: string;
  email: string | null;
  track: Track | null;
  createdAt: string;
  /** The last paid day, by the learner's calendar. */
  paidThrough: string | null;
}

export interface PlanChangeRecord extends PlanChange {
  id: string;
  editor: string | null;
  createdAt: string;
}

/** What a sheet would do, or did. Rows are numbered as a spreadsheet numbers them. */
export interface ImportReport {
  added: number;
  unchanged: number;
  updated: { row: number; id: string; fields: string[]; action: SaveAction; regrades: boolean }[];
  /** How many of the added and updated rows are saved without being published. */
  drafts: number;
  refused: { row: number; problems: ItemProblem[] }[];
  ignoredColumns: string[];
  /** Stands for the changes as previewed; the import must quote it. */
  fingerprint: string;
}
