import type { Track } from '../content/tracks';
import type { Books } from '../ledger/books';
import { Refusal } from '../refusal';
import { SECOND } from '../time/dates';
import type { MockKind } from '../wire/fields';
import type { RecordOf } from '../wire/records';

export type MockResult = RecordOf<'mockResult'>;

export interface Mock {
  id: string;
  kind: MockKind;
  track: Track;
  questionIds: readonly string[];
  startedAt: number;
  durationSec: number;
  /** In the order of their arrival, which across devices need not be that of their times. */
  steps: readonly RecordOf<'mockStep'>[];
  result?: MockResult;
}

/** Where one question of a mock stands. */
export interface SheetRow {
  /** Every choice made, oldest first. The last is the answer. */
  choices: { chosenId: string; at: number }[];
  flagged: boolean;
  struckIds: readonly string[];
  spentMs: number;
}

/** Always the same list, so that a screen can tell that nothing has changed. */
export const NONE_STRUCK: readonly string[] = [];

export const deadlineOf = (mock: Mock) => mock.startedAt + mock.durationSec * SECOND;
export const isOverdue = (mock: Mock, now: number) => !mock.result && now >= deadlineOf(mock);

export function mockIn(books: Books, id: string): Mock {
  const mock = books.mocks.get(id);
  if (!mock) throw new Refusal(404, 'unknown_mock', 'There is no such mock.');
  return mock;
}

export const openMockOf = (books: Books, kind: MockKind, track: Track) =>
  [...books.mocks.values()].find(
    mock => !mock.result && mock.kind === kind && mock.track === track,
  );

/** The questions of the mocks under way. Nothing else may serve them or show their keys. */
export const heldBackIds = (books: Books) =>
  new Set([...books.mocks.values()].flatMap(mock => (mock.result ? [] : mock.questionIds)));

/** The mock that was asking a question at that time or, failing that, an open one that holds it. */
export function mockServing(books: Books, questionId: string, at: number): Mock | undefined {
  const latestFirst = [...books.mocks.values()]
    .filter(mock => mock.questionIds.includes(questionId))
    .sort((a, b) => b.startedAt - a.startedAt);
  return (
    latestFirst.find(mock => mock.startedAt <= at && at <= deadlineOf(mock)) ??
    latestFirst.find(mock => !mock.result)
  );
}

/** By question; one that was never touched has no row. For each of its fields the latest step wins. */
export function answerSheet(mock: Mock): Map<string, SheetRow> {
  const sheet = new Map<string, SheetRow>();
  for (const { questionId, chosenId, flagged, struckIds, spentMs = 0, at } of [...mock.steps].sort(
    (a, b) => a.at - b.at,
  )) {
    const row = sheet.get(questionId) ?? {
      choices: [],
      flagged: false,
      struckIds: NONE_STRUCK,
      spentMs: 0,
    };
    if (chosenId) row.choices.push({ chosenId, at });
    row.flagged = flagged ?? row.flagged;
    row.struckIds = struckIds ?? row.struckIds;
    row.spentMs += spentMs;
    sheet.set(questionId, row);
  }
  return sheet;
}
