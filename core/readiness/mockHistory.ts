import type { StudyDay } from '../study/studyDay';

/** The track's finished mocks, oldest first. */
export const scoredMocks = ({ ledger, track }: StudyDay) =>
  [...ledger.mocks.values()]
    .flatMap(({ id, kind, result, ...mock }) =>
      result && mock.track === track ? { id, kind, result } : [],
    )
    .sort((a, b) => a.result.at - b.result.at);
