import { randomUUID } from 'node:crypto';
import { Refusal } from '../../core/refusal';
import { NEW_SCHEDULE } from '../../core/review/sm2';
import { isoTime } from '../../core/time/dates';
import { createHttpBackend } from '../../src/services/backend/httpBackend';
import { tokensInMemory } from '../../src/services/backend/TokenStore';
import { Replica } from '../../src/services/sync/Replica';
import { attemptAt } from '../support/entries';
import { memoryStorage } from '../support/memoryStorage';
import type { TestLearner, TestServer } from '../support/testServer';

export const lost = () => new Refusal(0, 'unreachable', 'Lost on the way');

/** The app's real sync code and HTTP client, on storage, a clock and a network that a test controls. */
export async function device(server: TestServer, learner: TestLearner, zone = 'UTC') {
  const { userId } = learner;
  const catalog = await server.catalog();
  const tokens = tokensInMemory();
  const { sessionToken, refreshToken } = await learner.session();
  await tokens.write({ userId, sessionToken, refreshToken });
  const backend = createHttpBackend({ baseUrl: server.url, tokens });

  const self = {
    backend,
    zone,
    clockError: 0,
    storage: memoryStorage(),
    replica: undefined as unknown as Replica,
    /** Stands between the device and the server. */
    network: (send, _request) => send(),

    get ledger() {
      return self.replica.view.ledger;
    },

    /** Kills the app once its writes are done, and opens it again. */
    async restart() {
      await new Promise(setImmediate);
      self.storage = memoryStorage(new Map(self.storage.values));
      self.replica = await Replica.open({
        userId,
        storage: self.storage,
        clock: { now: () => server.clock.now() + self.clockError, timezone: () => self.zone },
        backend: { sync: request => self.network(() => backend.as(userId).sync(request), request) },
      });
      self.replica.checkZone();
    },

    sync: () => self.replica.sync(),

    /** One sync over a faulty network. Resolves to whether it got through. */
    async syncOver(network) {
      const sound = self.network;
      self.network = network;
      const failure = await self.sync().then(
        () => undefined,
        error => error,
      );
      self.network = sound;
      if (failure && failure.code !== 'unreachable') throw failure;
      return !failure;
    },

    enter: (part, fields, timeField = 'answeredAt') =>
      self.replica.enter(
        { part, item: { id: randomUUID(), [timeField]: isoTime(self.replica.now()), ...fields } },
        catalog,
      ),
    answer: (question, options?) =>
      self.enter('attempts', attemptAt(self.replica.now(), question, options)),
    rate: ({ id }, grade = 4, source = 'review') =>
      self.enter('ratings', {
        cardId: id,
        grade,
        source,
        before: self.ledger.cards.get(id)?.schedule ?? NEW_SCHEDULE,
      }),
  };
  await self.restart();
  await self.sync();
  return self;
}

export const dropRequest = () => Promise.reject(lost());
export const dropReply = send => send().then(dropRequest);
