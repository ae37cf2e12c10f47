import moment from 'moment';
import { buildPlan, planGoal, type PlanObstacle } from '../../core/coach/buildPlan';
import { declined, type Draft, type Occasion } from './drafts';

const OBSTACLES: Record<PlanObstacle, string> = {
  unset: 'I need an exam date to plan toward. Set one, and I’ll lay out the days.',
  passed: 'Your exam date has passed. Set a new one, and I’ll lay out the days.',
  tooFar: 'I plan up to two years ahead. Set an earlier exam date, and I’ll lay out the days.',
};

export async function draftPlan({ day, store }: Occasion): Promise<Draft> {
  const goal = planGoal(day);
  if (goal.obstacle) return declined(OBSTACLES[goal.obstacle]);
  const { examDate } = goal;
  const [grades, marks] = await Promise.all([store.recentGrades(day.catalog), store.marks()]);
  return {
    outcome: 'answer',
    text:
      examDate === day.today
        ? 'Your exam is today, so the plan is one short warm-up. Good luck!'
        : `Your study plan runs to ${moment(examDate).format('LL')}. It covers every topic, starting where you have the most to gain, and ends with a last review.`,
    lessonRefs: [],
    plan: buildPlan({ ...day, ledger: { ...day.ledger, marks } }, examDate, grades),
  };
}
