import { randomUUID } from 'node:crypto';
import { eq } from 'drizzle-orm';
import { newStanding } from '../../core/ledger/books';
import { learners } from '../database/schema';
import type { World } from '../services';
import type { Identity } from './tokens';

const identity = { id: learners.id, email: learners.email };

/** What a sign-in has proved. An address that is not proved must be left out, or it would join accounts. */
type Proof = { email: string; appleSubject?: string } | { email?: undefined; appleSubject: string };

export async function findOrCreateLearner(
  { database, now }: Pick<World, 'database' | 'now'>,
  proof: Proof,
): Promise<Identity> {
  if (proof.appleSubject) {
    const [known] = await database
      .select(identity)
      .from(learners)
      .where(eq(learners.appleSubject, proof.appleSubject));
    if (known) return known;
  }
  const id = randomUUID();
  const [learner] = await database
    .insert(learners)
    .values({ id, ...proof, createdAt: new Date(now()), standing: newStanding(id) })
    .onConflictDoUpdate({
      target: proof.email ? learners.email : learners.appleSubject,
      set: proof,
    })
    .returning(identity);
  if (!learner) throw new Error('An upsert returns its row');
  return learner;
}
