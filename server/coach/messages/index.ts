import { linesIn } from '../retrieval/textFiles';

/** Model-written messages, one a line: about real people, about the course, or about neither. */
export const messagesOf = (kind: 'real' | 'study' | 'unrelated') =>
  linesIn(`server/coach/messages/${kind}`);
