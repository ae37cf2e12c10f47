import { once } from 'node:events';
import { createServer } from 'node:http';
import { json } from 'node:stream/consumers';
import { afterAll, beforeEach, expect, test, vi } from 'vitest';
import { chatCompletionsModel } from '../../server/coach/chatCompletions';
import { REAL_CLIENT, startMockWith } from '../support/coach';
import { catalog } from '../support/course';
import { startTestServer } from '../support/testServer';

const JSON_TYPE = { 'content-type': 'application/json' };
const sending = (status, body) => response =>
  response.writeHead(status, JSON_TYPE).end(JSON.stringify(body));
const saying = content => sending(200, { choices: [{ message: { role: 'assistant', content } }] });

let received, respond;
const standIn = createServer(async (request, response) => {
  received.push({ url: request.url, headers: request.headers, body: await json(request) });
  await respond(response);
}).listen(0, '127.0.0.1');
await once(standIn, 'listening');
const origin = `http://127.0.0.1:${standIn.address().port}`;

const settings = { COACH_MODEL_URL: `${origin}/v1`, COACH_MODEL_NAME: 'small' };
const server = await startTestServer({ settings: { ...settings, COACH_MODEL_KEY: 'our-key' } });
const { coachModel } = server.services;

beforeEach(() => {
  server.clock.set('2027-06-10T12:00:00Z');
  server.services.coachModel = coachModel;
  received = [];
  respond = saying('Small steps.');
});
afterAll(async () => {
  await server.close();
  standIn.close().closeAllConnections();
});

const ask = (learner, text = 'What is shaping?') =>
  learner.call('POST /coach', { text, mode: 'explain' });

test('the model gets the lesson text and the conversation, but nothing that was declined', async () => {
  const learner = await server.learner();
  respond = saying('<think>Hmm.</think>\nSmall steps.');
  const { body } = await ask(learner);
  expect(body.text).toBe('Small steps.');
  expect(catalog.lesson(body.lessonRefs[0]).body).toMatch(/shaping/i);
  for (const text of [REAL_CLIENT, 'Best pizza in Zanzibar?', 'What is chaining?'])
    await ask(learner, text);

  expect(received).toHaveLength(2);
  expect(received[1]).toMatchObject({
    url: '/v1/chat/completions',
    headers: { authorization: 'Bearer our-key' },
    body: { model: 'small' },
  });
  expect(received[1].body.messages).toEqual([
    { role: 'system', content: expect.stringMatching(/only from the course text.*chain/s) },
    { role: 'user', content: 'What is shaping?' },
    { role: 'assistant', content: 'Small steps.' },
    { role: 'user', content: 'What is chaining?' },
  ]);
});

test('the model gets no earlier talk about a question that a mock has since taken', async () => {
  const learner = await server.learner();
  const [{ id: questionId }] = catalog.forTrack('RBT').questions;
  respond = saying('The key is the second option.');
  await learner.call('POST /coach', { questionId });
  await ask(learner, 'Why?');
  respond = saying('Small steps.');
  await ask(learner);
  await startMockWith(server, learner, [questionId]);
  await ask(learner, 'What is chaining?');

  expect(received).toHaveLength(4);
  const [, ...turns] = received[3].body.messages.map(({ content }) => content);
  expect(turns).toEqual(['What is shaping?', 'Small steps.', 'What is chaining?']);
});

test('the learner can sync while the model writes', async () => {
  const learner = await server.learner();
  respond = async response => saying(`${(await learner.call('POST /sync', {})).status}`)(response);
  expect((await ask(learner)).body.text).toBe('200');
});

test.each([
  ['fails', sending(500, { error: { message: 'No room for: What is shaping?' } }), 'answered 500'],
  ['hangs up', response => response.destroy(), 'could not be reached'],
  ['says nothing', saying(' \n'), 'was empty'],
  ['speaks another protocol', sending(200, { ok: true }), 'could not be read'],
  ['never answers', () => {}, 'out of time'],
  ['stalls mid-reply', response => response.writeHead(200, JSON_TYPE).write('{'), 'out of time'],
])('a model that %s is a 503 that costs and keeps nothing', async (_, behavior, reason) => {
  const learner = await server.learner();
  respond = behavior;
  if (reason === 'out of time') server.services.coachModel = chatCompletionsModel(settings, 300);
  server.logLines.length = 0;
  expect(await ask(learner)).toMatchObject({
    status: 503,
    body: { message: 'The coach is unavailable right now; try again shortly.' },
  });
  expect((await learner.call('POST /sync', {})).body.counters.coachUsed).toBe(0);
  expect((await learner.call('GET /coach/messages')).body.messages).toEqual([]);
  expect(server.logLines.join()).toContain(reason);
  expect(server.logLines.join()).not.toContain('shaping');
});

test('OPENAI_* variables neither make a model nor reach the configured one', async () => {
  vi.stubEnv('OPENAI_BASE_URL', `${origin}/stray`);
  vi.stubEnv('OPENAI_CUSTOM_HEADERS', 'x-extra: stray');
  for (const name of ['API_KEY', 'ORG_ID', 'PROJECT_ID']) vi.stubEnv(`OPENAI_${name}`, 'stray');
  expect(chatCompletionsModel({})).toBeUndefined();
  await chatCompletionsModel(settings).reply({ passages: [], recent: [], text: 'Hello' });
  vi.unstubAllEnvs();
  expect(received.at(-1).headers).not.toHaveProperty('authorization');
  expect(JSON.stringify(received)).not.toContain('stray');
});
