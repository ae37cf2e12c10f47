import { linesIn } from './textFiles';

/**
 * Model-written ways to put a task's ideas without their names. They are searched, never shown.
 * In a file, a line of "# " and task ids heads the lines that lead to those tasks.
 */
export function readAsks(): { taskIds: string[]; text: string }[] {
  let taskIds: string[] = [];
  return linesIn('server/coach/retrieval/asks').flatMap(text => {
    if (!text.startsWith('# ')) return { taskIds, text };
    taskIds = text.split(' ').slice(1);
    return [];
  });
}
