import { setPlan } from '../../core/account/setPlan';
import type { Track } from '../../core/content/tracks';
import { emptyLedger, withRecords } from '../../core/ledger/ledger';
import { calendarIn, dateAt, instantOf } from '../../core/time/calendar';
import { addDays, DAY, isoTime } from '../../core/time/dates';
import type { MockKind } from '../../core/wire/fields';
import type { SyncRequest } from '../../core/wire/syncRequest';
import { findOrCreateLearner } from '../../server/auth/identities';
import type { Identity } from '../../server/auth/tokens';
import { withJournal } from '../../server/learners/withJournal';
import { startLearnerMock } from '../../server/mocks/mocks';
import type { Services } from '../../server/services';
import { syncLearner } from '../../server/sync/syncLearner';
import { simulatedLearner } from './simulatedLearner';

export interface LearnerSeed {
  email: string;
  track: Track;
  paid?: boolean;
  /** Days of study, ending yesterday. */
  days?: number;
  /** Practice questions a day, on top of the Daily 10. */
  practiceADay?: number;
  examInDays?: number;
  timezone?: string;
}

function mockOn(dayIndex: number, paid: boolean): MockKind | undefined {
  if (dayIndex === 0) return 'starter';
  if (dayIndex % 7 !== 0) return undefined;
  return paid && dayIndex % 21 === 0 ? 'full' : 'quick';
}

/** Creates a learner with a simulated past, by playing it through the real rules with the clock set back. */
export async function seedLearner(present: Services, seed: LearnerSeed): Promise<Identity> {
  const {
    email,
    track,
    paid = false,
    days = 0,
    practiceADay = 10,
    examInDays,
    timezone = 'UTC',
  } = seed;
  const today = dateAt(calendarIn(timezone), present.now());
  const clock = { now: instantOf(addDays(today, -days), 0, timezone) };
  const services = { ...present, now: () => clock.now };
  const catalog = (await services.course.current(services.database)).catalog.forTrack(track);
  const identity = await findOrCreateLearner(services, { email });

  let ledger = emptyLedger(identity.id);
  let cursor = '0';
  async function sync(request: SyncRequest): Promise<void> {
    const reply = await syncLearner(services, identity.id, { ...request, cursor });
    ledger = withRecords(ledger, reply.records);
    cursor = reply.cursor;
    if (reply.hasMore) await sync({});
  }

  if (paid)
    await withJournal(services, identity.id, {}, journal =>
      setPlan(journal, { period: 'yearly', until: present.now() + 300 * DAY }),
    );
  const examDate = examInDays === undefined ? null : addDays(today, examInDays);
  await sync({ profile: { track, timezone, examDate, updatedAt: isoTime(clock.now) } });

  const learner = simulatedLearner(email, clock);
  for (let index = 0; index < days; index++) {
    const date = addDays(today, index - days);
    const studyDay = () => ({ ledger, catalog, track, today: date });
    clock.now = instantOf(date, 9, timezone);
    const kind = mockOn(index, paid);
    if (kind)
      await sync(
        learner.sitMock(
          await startLearnerMock(services, identity.id, kind),
          studyDay(),
          index / days,
        ),
      );
    await sync(learner.studyDay(studyDay(), practiceADay, index / days));
  }
  return identity;
}
