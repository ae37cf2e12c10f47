import { randomUUID } from 'node:crypto';
import fastify from 'fastify';
import { afterAll, expect, test } from 'vitest';
import { DAY, isoTime } from '../../core/time/dates';
import { API_PATH } from '../../core/wire/paths';
import { EDITOR_EMAIL } from '../../dev/logins/testLogins';
import { api } from '../../server/api';
import { LEARNER_PATHS, SIGN_IN_PATHS } from '../../src/navigation/routes';
import { startTestServer } from '../support/testServer';

const server = await startTestServer();
afterAll(server.close);
const sql = async (text: string, ...values) =>
  (await server.services.database.$client.query(text, values)).rows;

/** Every route that the API registers, so that a new one is walked without being listed here. */
const routes: string[] = [];
await fastify()
  .addHook(
    'onRoute',
    ({ method, url }) =>
      void routes.push(
        ...[method]
          .flat()
          .filter(each => each !== 'HEAD')
          .map(each => `${each} ${url}`),
      ),
  )
  .register(api, { services: server.services });

const PUBLIC = [
  'GET /health',
  'GET /auth/options',
  ...['magic-link', 'verify', 'code', 'apple', 'refresh', 'sign-out'].map(
    name => `POST /auth/${name}`,
  ),
];
const closed = routes.filter(route => !PUBLIC.includes(route));
const isAdmin = (route: string) => route.includes(' /admin/');
const aimedAt = (route: string, id: string) => route.replace(/:\w+/g, id);
const bodyFor = (route: string, body = {}) => (/^(GET|DELETE)/.test(route) ? undefined : body);

/** A learner with a row in every table that can hold one. */
async function busyLearner() {
  const learner = await server.learner({ days: 8, examInDays: 30 });
  const { userId, email } = learner;
  const now = server.clock.now();
  const replies = [
    await server.call('POST /auth/magic-link', { email }),
    await server.call('POST /auth/apple', await server.apple.authorize({ sub: userId, email })),
    await (
      await server.account(EDITOR_EMAIL)
    ).call(`POST /admin/api/learners/${userId}/plan-changes`, {
      through: isoTime(now + 2 * DAY).slice(0, 10),
      note: email,
    }),
    await learner.call('POST /billing/receipt', {
      receipt: JSON.stringify({ id: randomUUID(), period: 'monthly', until: now + 9 * DAY }),
    }),
    await learner.call('POST /coach', { text: 'What is latency?', mode: 'explain' }),
    await learner.call('POST /sync', {
      reports: [
        {
          id: randomUUID(),
          itemId: 'rbt-a1-q01',
          reason: 'typo',
          note: email,
          reportedAt: isoTime(now),
        },
      ],
    }),
    await learner.call('POST /mocks', { kind: 'quick' }),
  ];
  expect(replies.filter(reply => reply.status >= 300).map(reply => reply.body)).toEqual([]);
  await sql("insert into pending_regrades values ($1, 'rbt-a1-q01')", userId);
  return { ...learner, mock: replies.at(-1).body };
}

async function rowsAbout({ userId, email }) {
  const found = {};
  for (const { tablename } of await sql(
    "select tablename from pg_tables where schemaname = 'public' order by 1",
  )) {
    const rows = await sql(
      `select t::text from ${tablename} t where t::text like any ($1) order by 1`,
      [`%${userId}%`, `%${email}%`],
    );
    if (rows.length > 0) found[tablename] = rows;
  }
  return found;
}

test('no route but the public ones serves a signed-out or forged caller', async () => {
  expect(closed.length).toBeGreaterThan(20);
  for (const route of closed) {
    for (const headers of [{}, { authorization: 'Bearer forged' }]) {
      expect([
        route,
        (await server.call(aimedAt(route, randomUUID()), bodyFor(route), headers)).status,
      ]).toEqual([route, 401]);
    }
  }
});

test('every admin route refuses a learner', async () => {
  const learner = await server.learner();
  for (const route of closed.filter(isAdmin)) {
    expect([
      route,
      (await learner.call(aimedAt(route, 'rbt-a1-q01'), bodyFor(route))).status,
    ]).toEqual([route, 403]);
  }
});

test('no route shows or changes one learner’s records for another', async () => {
  const owner = await busyLearner();
  const [message] = await sql('select id from coach_messages where learner_id = $1', owner.userId);
  const { cursor } = (await owner.call('POST /sync', {})).body;
  const before = await rowsAbout(owner);
  const mockSubmits = [
    { id: randomUUID(), mockId: owner.mock.id, submittedAt: isoTime(server.clock.now()) },
  ];

  for (const route of closed.filter(each => !isAdmin(each))) {
    for (const id of [owner.mock.id, message.id]) {
      const body = {
        id,
        cursor,
        mockSubmits,
        userId: owner.userId,
        kind: 'quick',
        text: 'What is shaping?',
        mode: 'explain',
      };
      const reply = await (
        await server.learner()
      ).call(`${aimedAt(route, id)}?userId=${owner.userId}&limit=1`, bodyFor(route, body));
      const leaked = [
        owner.userId,
        owner.email,
        'What is latency?',
        owner.mock.questionIds.join('","'),
      ].filter(secret => JSON.stringify(reply.body).includes(secret));
      expect([route, reply.status < 500, leaked]).toEqual([route, true, []]);
    }
  }
  expect(await rowsAbout(owner)).toEqual(before);
});

test('after an account is deleted, no table holds anything of that learner’s', async () => {
  const [leaving, staying] = [await busyLearner(), await busyLearner()];
  const personal = await sql(
    "select table_name from information_schema.columns where column_name in ('learner_id', 'email') and table_schema = 'public'",
  );
  expect(new Set(Object.keys(await rowsAbout(leaving)))).toEqual(
    new Set(personal.map(row => row.table_name)),
  );
  const [kept, otherDevice] = [await rowsAbout(staying), await leaving.session()];

  expect((await leaving.call('DELETE /account')).status).toBe(204);
  expect([await rowsAbout(leaving), await rowsAbout(staying)]).toEqual([{}, kept]);
  const gone = { status: 410, body: { code: 'account_deleted' } };
  expect(
    await server.call('POST /sync', {}, { authorization: `Bearer ${otherDevice.sessionToken}` }),
  ).toMatchObject(gone);
  expect(
    await server.call('POST /auth/refresh', { refreshToken: otherDevice.refreshToken }),
  ).toMatchObject(gone);
});

test('all those requests logged no address or message', () => {
  expect(server.logLines.length).toBeGreaterThan(100);
  expect(server.logLines.filter(line => /celerate\.test|latency|Bearer/.test(line))).toEqual([]);
});

test('no page’s address collides with an API route', () => {
  const { Tabs, ...details } = LEARNER_PATHS;
  const pages = Object.values({ ...Tabs.screens, ...details, ...SIGN_IN_PATHS });
  expect(pages.filter(page => API_PATH.test(`/${page}`))).toEqual([]);
  expect(routes.filter(route => !isAdmin(route) && !API_PATH.test(route.split(' ')[1]))).toEqual(
    [],
  );
});
