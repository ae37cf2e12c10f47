import { range } from 'es-toolkit';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ledgerLearner } from '../../test/support/ledgers';
import { append } from '../ledger/journal';
import { addDays, DAY, daysBetween, isoTime } from '../time/dates';
import { buildPlan, planGoal } from './buildPlan';
import { planView } from './planView';

const RUNS = { seed: 8, numRuns: 40 };
const tracks = fc.constantFrom('RBT', 'BCBA');

function planned(daysLeft, learner = ledgerLearner()) {
  const built = buildPlan(learner.day, addDays(learner.day.today, daysLeft));
  const plan = { type: 'studyPlan', id: `plan-${learner.now}`, at: learner.now, ...built };
  learner.journal(journal => append(journal, plan));
  const view = () => planView(learner.day, plan);
  const steps = () => view().flatMap(({ date, steps }) => steps.map(step => ({ ...step, date })));
  return { learner, plan, view, steps };
}

const mark = (learner, kind, itemId, on = true) =>
  learner.enter('marks', { kind, itemId, on, markedAt: isoTime(++learner.now) });
const idsOf = steps => steps.map(({ id }) => id);

test('any plan fills each day up to the exam, covers every topic, spaces its mocks and ends with a review', () => {
  const holds = (track, daysLeft) => {
    const { learner, view, steps } = planned(daysLeft, ledgerLearner({ track }));
    const { catalog, today } = learner.day;
    const all = steps();
    expect(view().map(({ date }) => date)).toEqual(range(daysLeft + 1).map(n => addDays(today, n)));
    expect(new Set(idsOf(all)).size).toBe(all.length);

    const targets = new Set(all.map(({ targetId }) => targetId));
    const uncovered = ({ id, domainId }) => !targets.has(id) && !targets.has(domainId);
    expect(catalog.tasks.filter(uncovered)).toEqual([]);
    if (daysLeft >= 28) expect(catalog.lessons.filter(uncovered)).toEqual([]);

    const mocks = all.filter(({ kind }) => kind.endsWith('Mock'));
    expect(mocks.at(-1)?.kind).toBe(daysLeft >= 4 ? 'fullMock' : undefined);
    mocks.slice(1).forEach(({ date }, n) => expect(daysBetween(mocks[n].date, date)).toBe(7));
    expect(idsOf(all.slice(-3))).toEqual(['misses', 'sweep', 'warmUp']);
  };
  const examples = [1, 2, 4, 28, 365].map(days => ['BCBA', days]);
  fc.assert(fc.property(tracks, fc.integer({ min: 1, max: 400 }), holds), { ...RUNS, examples });
});

test('there is no plan without a date, for a passed one or past two years, and only a warm-up for today', () => {
  const learner = ledgerLearner();
  const obstacleAt = examDate => {
    learner.enter('profileChanges', { examDate, updatedAt: isoTime(learner.now) });
    return planGoal(learner.day).obstacle;
  };
  expect([null, '2027-02-28', '2027-03-01', '9999-12-31'].map(obstacleAt)).toEqual([
    'unset',
    'passed',
    undefined,
    'tooFar',
  ]);
  expect(planned(0).plan.days).toEqual([{ date: '2027-03-01', tasks: ['warmUp'] }]);
});

test('a mastered domain comes last and is revised least, and a read lesson is left out', () => {
  const learner = ledgerLearner();
  const { catalog } = learner.day;
  const domainOf = step => catalog.task(step.targetId).domainId;
  const topicsOf = ({ steps }) => steps().filter(({ kind }) => kind === 'topic');
  const heaviest = domainOf(topicsOf(planned(200))[0]);
  expect(catalog.domain(heaviest).weight).toBe(Math.max(...catalog.domains.map(d => d.weight)));

  const questions = catalog.questions.filter(q => catalog.task(q.taskId).domainId === heaviest);
  for (const question of questions.slice(0, 5)) learner.answer(question);
  mark(learner, 'lessonRead', catalog.lessons[0].id);
  const next = planned(200, learner);
  const stepsOn = id => next.steps().filter(({ targetId }) => targetId === id).length;
  expect(domainOf(topicsOf(next).at(-1))).toBe(heaviest);
  expect(catalog.domains.filter(({ id }) => stepsOn(id) <= stepsOn(heaviest))).toHaveLength(1);
  expect(idsOf(next.steps())).not.toContain(`lesson:${catalog.lessons[0].id}`);
});

test('missed coursework is spread evenly before the exam, and a tick moves nothing', () => {
  const holds = (track, daysAway, ticked) => {
    const { learner, plan, view, steps } = planned(60, ledgerLearner({ track }));
    const coursework = () => idsOf(steps().filter(({ targetId }) => targetId)).sort();
    const before = coursework();
    for (const { tickId } of steps().slice(0, ticked)) mark(learner, 'planStep', tickId);
    learner.now += daysAway * DAY;
    const { today } = learner.day;

    expect(coursework()).toEqual(before);
    expect(steps().filter(({ date, doneOn }) => date < today && !doneOn)).toEqual([]);
    expect(idsOf(steps().filter(({ date }) => date === plan.examDate))).toEqual(['warmUp']);
    const loads = view()
      .filter(({ date, steps }) => date >= today && steps.some(({ targetId }) => targetId))
      .map(({ steps }) => steps.filter(({ plannedFor }) => plannedFor < today).length);
    expect(Math.max(...loads) - Math.min(...loads)).toBeLessThanOrEqual(1);

    const layout = () => steps().map(({ id, date }) => id + date);
    const shown = layout();
    mark(learner, 'planStep', steps().find(({ doneOn }) => !doneOn).tickId);
    expect(layout()).toEqual(shown);
  };
  fc.assert(fc.property(tracks, fc.integer({ min: 1, max: 59 }), fc.nat(20), holds), RUNS);
});

test('only the last missed mock is made up, after the coursework missed before it', () => {
  const { learner, plan, steps } = planned(32);
  const mocks = () => steps().filter(({ kind }) => kind.endsWith('Mock'));
  expect(mocks()).toHaveLength(5);
  learner.now += 29 * DAY;
  expect(mocks()).toMatchObject([
    { plannedFor: addDays(plan.examDate, -4), date: addDays(plan.examDate, -2) },
  ]);
});

test('reading a lesson ticks its step, and the tick can be taken back', () => {
  const { learner, steps } = planned(30);
  const [{ targetId, tickId }] = steps();
  mark(learner, 'lessonRead', targetId);
  expect(steps()[0].doneOn).toBe(learner.day.today);
  mark(learner, 'planStep', tickId, false);
  expect(steps()[0].doneOn).toBeNull();
});
