import { sql } from 'drizzle-orm';
import {
  bigint,
  boolean,
  date,
  index,
  integer,
  json,
  jsonb,
  pgTable,
  primaryKey,
  text,
  timestamp,
  uniqueIndex,
  uuid,
} from 'drizzle-orm/pg-core';
import type { ContentItem, ContentKind } from '../../core/content/schema';
import type { DayTally, Standing } from '../../core/ledger/books';
import type { DeviceFloors } from '../../core/ledger/settle';
import type { CoachMessage } from '../../core/wire/coach';
import type { LogRecord, RecordOf } from '../../core/wire/records';

const time = () => timestamp({ withTimezone: true });

/** Every row about a learner goes when the learner does. */
const learnerId = () =>
  uuid()
    .notNull()
    .references(() => learners.id, { onDelete: 'cascade' });
const editorId = () => uuid().references(() => learners.id, { onDelete: 'set null' });

export const learners = pgTable('learners', {
  id: uuid().primaryKey(),
  email: text().unique(),
  appleSubject: text().unique('learners_apple_subject_unique'),
  createdAt: time().notNull(),
  standing: json().$type<Standing>().notNull(),
  deviceFloors: json().$type<DeviceFloors>().notNull().default({}),
  openMockIds: json().$type<string[]>().notNull().default([]),
  logLength: integer().notNull().default(0),
  lastRecordId: text().notNull().default(''),
});

// A query finds a partial index only by quoting its condition.
export const IS_MARK = `type = 'mark'`;
export const LACKS_TASK_ROWS = `type = 'mockResult' and body->'tasks' is null`;

/** The append-only log. The standing, the days and the seen questions all follow from it. */
export const records = pgTable(
  'records',
  {
    learnerId: learnerId(),
    position: integer().notNull(),
    id: uuid().notNull(),
    type: text().$type<LogRecord['type']>().notNull(),
    mockId: uuid(),
    body: json().$type<LogRecord>().notNull(),
  },
  table => [
    primaryKey({ columns: [table.learnerId, table.position] }),
    uniqueIndex('records_by_id').on(table.learnerId, table.id),
    index('records_by_mock')
      .on(table.learnerId, table.mockId)
      .where(sql`mock_id is not null`),
    index('marks_in_order').on(table.learnerId, table.position).where(sql.raw(IS_MARK)),
    index('results_without_tasks').on(table.learnerId).where(sql.raw(LACKS_TASK_ROWS)),
  ],
);

export const days = pgTable(
  'days',
  { learnerId: learnerId(), date: date().notNull(), tally: json().$type<DayTally>().notNull() },
  table => [primaryKey({ columns: [table.learnerId, table.date] })],
);

export const seenQuestions = pgTable(
  'seen_questions',
  {
    learnerId: learnerId(),
    questionId: text().notNull(),
    lastSeenMs: bigint({ mode: 'number' }).notNull(),
    /** Null for a question that was served in a mock and never answered. */
    firstChoice: text(),
    firstAnsweredMs: bigint({ mode: 'number' }),
    /** The latest few counted answers, as [time, order of arrival, option]. A mock's is under its id, so that a new score replaces it. */
    recentAnswers: jsonb().notNull().default({}),
    /** Their options alone, oldest first, which is all that mastery reads. */
    recentChoices: json().notNull().default([]),
  },
  table => [primaryKey({ columns: [table.learnerId, table.questionId] })],
);

/** Learners whose answers still await a corrected key. */
export const pendingRegrades = pgTable(
  'pending_regrades',
  { learnerId: learnerId(), questionId: text().notNull() },
  table => [primaryKey({ columns: [table.learnerId, table.questionId] })],
);

export const reports = pgTable('reports', {
  id: uuid().primaryKey().defaultRandom(),
  learnerId: learnerId(),
  itemId: text().notNull(),
  reason: text().$type<RecordOf<'report'>['reason']>().notNull(),
  note: text(),
  createdAt: time().notNull(),
  status: text().$type<'open' | 'resolved' | 'dismissed'>().notNull().default('open'),
});

export const signInLinks = pgTable(
  'sign_in_links',
  {
    tokenHash: text().primaryKey(),
    codeHash: text(),
    email: text().notNull(),
    ipHash: text().notNull(),
    wrongTries: integer().notNull().default(0),
    createdAt: time().notNull(),
    spent: boolean().notNull().default(false),
  },
  table => [index('links_by_email').on(table.email), index('links_by_ip').on(table.ipHash)],
);

export const tokens = pgTable(
  'tokens',
  {
    hash: text().primaryKey(),
    kind: text().$type<'session' | 'refresh'>().notNull(),
    /** Null once the account is deleted: the hash then answers 410. */
    learnerId: uuid().references(() => learners.id, { onDelete: 'set null' }),
    /** Shared by all the tokens that stem from one sign-in. */
    family: uuid().notNull(),
    expiresAt: time().notNull(),
    rotatedAt: time(),
  },
  table => [
    index('tokens_by_learner').on(table.learnerId),
    index('tokens_by_family').on(table.family),
  ],
);

export const spentNonces = pgTable('spent_nonces', {
  hash: text().primaryKey(),
  expiresAt: time().notNull(),
});

/** Apple's refresh tokens, one for each sign-in, kept only to be revoked. */
export const appleGrants = pgTable(
  'apple_grants',
  {
    refreshToken: text().primaryKey(),
    clientId: text().notNull(),
    /** Null once the account is deleted: the grant then waits to be revoked. */
    learnerId: uuid().references(() => learners.id, { onDelete: 'set null' }),
  },
  table => [index('apple_grants_by_learner').on(table.learnerId)],
);

/** A store purchase unlocks one account. */
export const purchases = pgTable('purchases', { id: text().primaryKey(), learnerId: learnerId() });

export const contentItems = pgTable(
  'content_items',
  {
    id: text().primaryKey(),
    kind: text().$type<ContentKind>().notNull(),
    /** As last published; null if it never was. */
    live: jsonb().$type<ContentItem>(),
    /** An editor's unpublished work. Learners keep the live version meanwhile. */
    draft: jsonb().$type<ContentItem>(),
    retired: boolean().notNull(),
    /** Once an editor has touched an item, the course files no longer decide it. */
    edited: boolean().notNull(),
    version: integer().notNull(),
    /** Orders the changes that learners can see; 0 until the first. The content cursor is one of these. */
    revision: bigint({ mode: 'number' }).notNull(),
    updatedAt: time().notNull(),
  },
  table => [index('content_by_revision').on(table.revision)],
);

export const contentVersions = pgTable(
  'content_versions',
  {
    itemId: text()
      .notNull()
      .references(() => contentItems.id),
    version: integer().notNull(),
    action: text().$type<'publish' | 'draft' | 'retire'>().notNull(),
    item: jsonb().$type<ContentItem>().notNull(),
    /** The item's revision before this save, which a device may still hold as its cursor. */
    earlierRevision: bigint({ mode: 'number' }),
    fromFiles: boolean().notNull(),
    editorId: editorId(),
    createdAt: time().notNull(),
  },
  table => [primaryKey({ columns: [table.itemId, table.version] })],
);

/** The record of the paid plans that editors grant and end. */
export const planChanges = pgTable(
  'plan_changes',
  {
    id: uuid().primaryKey().defaultRandom(),
    learnerId: learnerId(),
    editorId: editorId(),
    /** The last paid day; null where the plan was ended. */
    through: date(),
    note: text().notNull(),
    createdAt: time().notNull(),
  },
  table => [index('plan_changes_by_learner').on(table.learnerId)],
);

/** Kept out of the append-only log, so that a learner can erase any of them. */
export const coachMessages = pgTable(
  'coach_messages',
  {
    id: uuid().primaryKey(),
    learnerId: learnerId(),
    position: bigint({ mode: 'number' }).generatedAlwaysAsIdentity(),
    /** The device's id for the request, on both of its messages. */
    requestId: uuid(),
    message: json().$type<CoachMessage>().notNull(),
  },
  table => [
    index('coach_messages_in_order').on(table.learnerId, table.position),
    index('coach_messages_by_request').on(table.learnerId, table.requestId),
  ],
);
