import { eq } from 'drizzle-orm';
import { learners } from '../../server/database/schema';
import type { Services } from '../../server/services';
import { seedLearner, type LearnerSeed } from './seedLearner';

export const EDITOR_EMAIL = 'editor@celerate.test';

interface TestLogin {
  email: string;
  about: string;
  history?: Omit<LearnerSeed, 'email'>;
}

export const TEST_LOGINS: TestLogin[] = [
  { email: 'new@celerate.test', about: 'A new learner' },
  {
    email: 'free@celerate.test',
    about: 'Free RBT learner, three simulated weeks',
    history: { track: 'RBT', days: 21, examInDays: 30 },
  },
  {
    email: 'paid@celerate.test',
    about: 'Paid BCBA learner, ten simulated weeks',
    history: { track: 'BCBA', paid: true, days: 70, practiceADay: 6, examInDays: 60 },
  },
  { email: EDITOR_EMAIL, about: 'An editor; opens the admin' },
];

export async function seedTestLogins(services: Services): Promise<void> {
  const timezone = Intl.DateTimeFormat().resolvedOptions().timeZone;
  for (const { email, history } of TEST_LOGINS) {
    const exists = await services.database.$count(learners, eq(learners.email, email));
    if (history && !exists) await seedLearner(services, { email, timezone, ...history });
  }
}
