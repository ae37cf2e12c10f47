import { randomUUID } from 'node:crypto';
import { loadPhone } from './loadPhone';

const NOW = '2027-03-01T12:00:00Z';
const HELD_BACK = /in a mock you have open/;
const KEY = /Option a|It is the first/;

const { ui, install } = loadPhone('ios');
const { learnerNavigation } = jest.requireActual('../../src/navigation/menu');
const { learnerSession } = jest.requireActual('../../src/store/LearnerSession');

/** Every mock takes the whole of the small course. Returns its submit. */
async function startMock() {
  const session = learnerSession();
  const { id } = await session.backend.startMock('quick');
  await ui.act(() => session.sync());
  return async () => {
    await session.backend.sync({
      mockSubmits: [{ id: randomUUID(), mockId: id, timeUp: false, submittedAt: NOW }],
    });
    await ui.act(() => session.sync());
    return id;
  };
}

async function expectKeyHeldBack(route) {
  await ui.act(async () => learnerNavigation.resetRoot({ routes: [route] }));
  await ui.screen.findAllByText(KEY);
  const submit = await startMock();
  expect(ui.screen.queryAllByText(KEY).length).toBe(0);
  ui.screen.getAllByText(HELD_BACK);
  await submit();
  ui.screen.getAllByText(KEY);
  expect(ui.screen.queryAllByText(HELD_BACK).length).toBe(0);
}

beforeEach(() => install({ time: NOW }));
afterEach(() => ui.cleanupAsync());

test('an earlier mock’s review hides a key while another mock asks its question', async () => {
  const submit = await startMock();
  await expectKeyHeldBack({ name: 'MockReview', params: { mockId: await submit() } });
});

test('so does the coach’s stored explanation, even once the message that asked is erased', async () => {
  const { backend } = learnerSession();
  const { messages } = await backend.askCoach({ mode: 'explain', questionId: 'rbt-a1-q0' });
  await backend.deleteCoachMessage(messages[0].id);
  await expectKeyHeldBack({ name: 'Tabs', params: { screen: 'Coach' } });
});
