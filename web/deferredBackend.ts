import { unreachable } from '../core/refusal';
import type { Backend } from '../src/services/backend/Backend';

/** Home opens from the device's storage, so the HTTP client and the schemas load with the first request. */
async function loaded(): Promise<Backend> {
  try {
    return (await import('./cookieBackend')).backend;
  } catch {
    throw unreachable();
  }
}

export const deferredBackend: Backend = {
  signInOptions: async () => (await loaded()).signInOptions(),
  requestLink: async email => (await loaded()).requestLink(email),
  signIn: async proof => (await loaded()).signIn(proof),
  signOut: async () => (await loaded()).signOut(),
  as(userId) {
    const learner = async () => (await loaded()).as(userId);
    return {
      content: async query => (await learner()).content(query),
      sync: async request => (await learner()).sync(request),
      startMock: async kind => (await learner()).startMock(kind),
      redeemReceipt: async receipt => (await learner()).redeemReceipt(receipt),
      askCoach: async request => (await learner()).askCoach(request),
      coachMessages: async before => (await learner()).coachMessages(before),
      deleteCoachMessage: async id => (await learner()).deleteCoachMessage(id),
      exportData: async () => (await learner()).exportData(),
      deleteAccount: async () => (await learner()).deleteAccount(),
    };
  },
};
