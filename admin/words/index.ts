import editor from './editor.json';
import figures from './figures.json';
import pages from './pages.json';
import shell from './shell.json';

/** Apart from the learner's words, so that none of these ship in the app. */
export const words = { ...shell, ...editor, ...figures, ...pages };
