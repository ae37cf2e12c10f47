import { afterAll, expect, test } from 'vitest';
import { DAY } from '../../core/time/dates';
import { createHttpBackend } from '../../src/services/backend/httpBackend';
import { tokensInMemory } from '../../src/services/backend/TokenStore';
import { startTestServer } from '../support/testServer';
import { device } from './device';

const server = await startTestServer();
afterAll(server.close);
const { questions } = (await server.catalog()).forTrack('RBT');

async function backendHolding(held) {
  const tokens = tokensInMemory();
  await tokens.write(held);
  return createHttpBackend({ baseUrl: server.url, tokens });
}

test('a tab that holds the last learner’s session picks up that of the next', async () => {
  const [last, next] = [await server.learner(), await server.learner()];
  const tab = await backendHolding({
    userId: last.userId,
    sessionToken: (await last.session()).sessionToken,
    // Stands for the cookie, which another tab's sign-in has replaced.
    refreshToken: (await next.session()).refreshToken,
  });
  expect((await tab.as(next.userId).sync({})).profile.userId).toBe(next.userId);
  await expect(tab.as(last.userId).sync({})).rejects.toMatchObject({ status: 401 });
});

test('a 401 leaves the outbox for the learner’s return', async () => {
  const learner = await server.learner();
  const phone = await device(server, learner);
  phone.answer(questions[0]);
  server.clock.advance(200 * DAY);
  await expect(phone.sync()).rejects.toMatchObject({ status: 401 });

  await phone.restart();
  await phone.backend.requestLink(learner.email);
  const [{ code }] = server.mailbox.received;
  await phone.backend.signIn({ by: 'code', email: learner.email, code });
  expect((await phone.sync()).profile.xp).toBe(10);
});
