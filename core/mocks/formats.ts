import type { Track } from '../content/tracks';
import type { MockKind } from '../wire/fields';

export interface MockFormat {
  questions: number;
  minutes: number;
}

const SHORT: MockFormat = { questions: 25, minutes: 30 };
const FULL: Record<Track, MockFormat> = {
  RBT: { questions: 85, minutes: 90 },
  BCBA: { questions: 185, minutes: 240 },
};

export const mockFormat = (kind: MockKind, track: Track) => (kind === 'full' ? FULL[track] : SHORT);
