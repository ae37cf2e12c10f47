import { Refusal } from '../../core/refusal';
import type { Passage, Turn } from './retrieval';

export interface ModelPrompt {
  passages: Passage[];
  recent: Turn[];
  text: string;
}

export interface CoachModel {
  /** Words a reply from the passages, in Markdown. Its errors are logged, so they quote no prompt. */
  reply(prompt: ModelPrompt): Promise<string>;
}

export function coachUnavailable(cause: unknown): never {
  const message = 'The coach is unavailable right now; try again shortly.';
  throw Object.assign(new Refusal(503, 'coach_unavailable', message), { cause });
}
