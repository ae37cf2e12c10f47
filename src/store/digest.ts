import { noop } from 'es-toolkit';
import { AppState } from 'react-native';
import { digestOf, ledgerIn, type Digest } from '../../core/ledger/digest';
import { KEYS } from '../services/storage/keys';
import { documents, environment } from './environment';
import { dayAndPlanAt, useLearner } from './learner';

// Home opens from a digest while the log and the course are read. One is stored only while it is true.

let storedAt: string | undefined;
let lastChange = Promise.resolve();

function inTurn(change: () => Promise<void>): void {
  lastChange = lastChange.then(change).catch(noop);
}

function dropDigest(key = storedAt): void {
  storedAt = undefined;
  if (key) inTurn(() => documents().remove([key]));
}

/** Resolves to whether there was one. It is used once, so a damaged one cannot spoil a second open. */
export async function showDigest(userId: string): Promise<boolean> {
  const digest = await documents().read<Digest>(KEYS.digest(userId));
  if (!digest) return false;
  dropDigest(KEYS.digest(userId));
  useLearner.setState({
    ...useLearner.getInitialState(),
    ...dayAndPlanAt(digest.standing, environment().clock.now()),
    ledger: ledgerIn(digest),
    digest,
  });
  return true;
}

export function storeDigest(): void {
  const { ledger, today, course, lastSyncedAt, saveFailed } = useLearner.getState();
  const { catalog } = course;
  const { userId, preferences } = ledger.standing;
  if (storedAt || saveFailed || !lastSyncedAt || !catalog || !preferences.track) return;
  const digest = digestOf({ ledger, today, catalog, track: preferences.track });
  storedAt = KEYS.digest(userId);
  inTurn(() => documents().write(KEYS.digest(userId), digest));
}

export function watchDigest(): () => void {
  const leaving = AppState.addEventListener('change', state => state === 'active' || storeDigest());
  const unsubscribe = useLearner.subscribe(({ ledger, course }, before) => {
    if (ledger !== before.ledger || course.catalog !== before.course.catalog) dropDigest();
  });
  return () => {
    leaving.remove();
    unsubscribe();
    storedAt = undefined;
  };
}
