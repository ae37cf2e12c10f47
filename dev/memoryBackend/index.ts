import { randomUUID } from 'node:crypto';
import type * as z from 'zod';
import { exportData } from '../../core/account/exportData';
import { honorPurchase } from '../../core/account/setPlan';
import { CONTENT_KINDS, createCatalog } from '../../core/content/catalog';
import { contentSince } from '../../core/content/feed';
import type { Course } from '../../core/content/schema';
import { lastAnswerTo } from '../../core/ledger/history';
import { startMock } from '../../core/mocks/sitting';
import { Refusal } from '../../core/refusal';
import { emailSchema } from '../../core/wire/auth';
import { LINK_LIFE } from '../../core/wire/limits';
import { coachRequestSchema } from '../../core/wire/coach';
import { contentQuerySchema } from '../../core/wire/content';
import { describeIssues } from '../../core/wire/issues';
import { syncRequestSchema } from '../../core/wire/syncRequest';
import { invalidLink } from '../../server/auth/links';
import { accountDeleted, signedOut } from '../../server/auth/tokens';
import { verifyReceipt } from '../../server/billing/receipts';
import { askCoach } from '../../server/coach/askCoach';
import { allMessages, pageBefore } from '../../server/coach/conversation';
import type { CoachModel } from '../../server/coach/model';
import type { Backend, LearnerBackend } from '../../src/services/backend/Backend';
import { localReceipts } from '../billing/localReceipts';
import { MemoryLearner } from './MemoryLearner';

function checked<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const { data, error } = schema.safeParse(input);
  if (error) throw new Refusal(400, 'invalid_request', describeIssues(error.issues));
  return data;
}

/** A stand-in for the backend that needs no database or network. It signs in by link only. */
export function createMemoryBackend(course: Course, now: () => number, coachModel?: CoachModel) {
  const catalog = createCatalog(course);
  const items = CONTENT_KINDS.flatMap(kind =>
    course[kind].map(item => ({ kind, item, retired: false })),
  ).map((entry, index) => ({ ...entry, revision: index + 1 }));
  const learners: MemoryLearner[] = [];
  const links = new Map<string, { email: string; expiresAt: number }>();

  function spendLink(token: string): MemoryLearner {
    const link = links.get(token);
    links.delete(token);
    if (!link || link.expiresAt <= now()) throw invalidLink();
    const known = learners.find(({ account, deleted }) => account.email === link.email && !deleted);
    const learner = known ?? new MemoryLearner(link.email, catalog, now);
    if (!known) learners.push(learner);
    return learner;
  }

  const learnerBackend = (learner: () => MemoryLearner): LearnerBackend => ({
    async content(query) {
      learner();
      return contentSince(items, catalog, checked(contentQuerySchema, query));
    },
    sync: async request => learner().sync(checked(syncRequestSchema, request), items.length),
    async startMock(kind) {
      const { ledger } = learner();
      return learner().withJournal(journal =>
        startMock(journal, kind, id => lastAnswerTo(ledger, id)?.at),
      );
    },
    async redeemReceipt(receipt) {
      const purchase = await verifyReceipt(localReceipts, receipt);
      return learner().withJournal(journal => honorPurchase(journal, purchase));
    },
    askCoach: async request =>
      askCoach(checked(coachRequestSchema, request), learner().coach, coachModel),
    coachMessages: async before => pageBefore(learner().coach.conversation, before),
    deleteCoachMessage: async id => learner().coach.conversation.remove(id),
    exportData: async () => ({
      ...exportData(learner().account, learner().log, catalog, now()),
      coachMessages: await allMessages(learner().coach.conversation),
    }),
    async deleteAccount() {
      learner().log.length = 0;
      learner().deleted = true;
    },
  });

  return {
    /** The token of the latest link that would have been mailed to this address. */
    mailedToken: (email: string) => [...links].findLast(([, link]) => link.email === email)?.[0],

    /** The backend as one more device sees it. */
    connect(): Backend {
      let signedIn: MemoryLearner | undefined;
      return {
        signInOptions: async () => ({ appleWebClientId: null }),
        async requestLink(email) {
          links.set(randomUUID(), {
            email: checked(emailSchema, email),
            expiresAt: now() + LINK_LIFE,
          });
        },
        async signIn(proof) {
          signedIn = spendLink(proof.by === 'link' ? proof.token : '');
          return signedIn.account;
        },
        async signOut() {
          signedIn = undefined;
        },
        as: userId =>
          learnerBackend(() => {
            if (signedIn?.account.userId !== userId) throw signedOut();
            if (signedIn.deleted) throw accountDeleted();
            return signedIn;
          }),
      };
    },
  };
}
