import { linesIn } from './textFiles';

/** A model-written way to put a task's idea without its name. It is searched, and never shown. */
interface Ask {
  taskIds: string[];
  text: string;
  /** What the lessons call the idea. */
  name?: string;
}

/** In the files, "# " and task ids head each group, and a line is "text" or "text = name". */
export function readAsks(): Ask[] {
  let taskIds: string[] = [];
  return linesIn('server/coach/retrieval/asks').flatMap(line => {
    const [text = '', name] = line.split(' = ');
    if (!line.startsWith('# ')) return { taskIds, text, name };
    taskIds = line.split(' ').slice(1);
    return [];
  });
}
