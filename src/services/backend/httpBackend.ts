import * as z from 'zod';
import { MINUTE, SECOND } from '../../../core/time/dates';
import { entitlementSchema } from '../../../core/wire/account';
import { signInOptionsSchema } from '../../../core/wire/auth';
import { COACH_LIMITS, coachPageSchema, coachReplySchema } from '../../../core/wire/coach';
import { contentReplySchema } from '../../../core/wire/content';
import { startedMockSchema } from '../../../core/wire/mocks';
import { syncReplySchema } from '../../../core/wire/syncReply';
import type { Backend, LearnerBackend } from './Backend';
import type { Send } from './httpClient';
import { createHttpSession, noContent, type HttpOptions } from './httpSession';

/** A piece of the course or of the log can take this long on one bar of signal. */
const BULK = { timeout: MINUTE };
/** Outlasts the server's wait for its model. */
const COACH = { timeout: COACH_LIMITS.modelTime + 15 * SECOND };

const learnerBackend = (send: Send): LearnerBackend => ({
  content: params => send({ url: '/content', params, ...BULK }, contentReplySchema),
  sync: data => send({ method: 'post', url: '/sync', data, ...BULK }, syncReplySchema),
  startMock: kind => send({ method: 'post', url: '/mocks', data: { kind } }, startedMockSchema),
  redeemReceipt: receipt =>
    send({ method: 'post', url: '/billing/receipt', data: { receipt } }, entitlementSchema),
  askCoach: data => send({ method: 'post', url: '/coach', data, ...COACH }, coachReplySchema),
  coachMessages: before => send({ url: '/coach/messages', params: { before } }, coachPageSchema),
  async deleteCoachMessage(id) {
    await send({ method: 'delete', url: `/coach/messages/${id}` }, noContent);
  },
  exportData: () =>
    send({ url: '/account/export', ...BULK }, z.looseObject({ exportedAt: z.string() })),
  async deleteAccount() {
    await send({ method: 'delete', url: '/account' }, noContent);
  },
});

export function createHttpBackend(options: HttpOptions): Backend {
  const { send, sendAs, signIn, signOut } = createHttpSession(options);
  return {
    signIn,
    signOut,
    signInOptions: () => send({ url: '/auth/options' }, signInOptionsSchema),
    async requestLink(email) {
      await send(
        { method: 'post', url: '/auth/magic-link', data: { email } },
        z.object({ sent: z.literal(true) }),
      );
    },
    as: userId => learnerBackend(sendAs(userId)),
  };
}
