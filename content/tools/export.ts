import { noChanges } from '../../core/content/changes';
import type { ContentReply } from '../../core/wire/content';
import { readCourse } from './readCourse';

const reply: ContentReply = { ...noChanges(), ...readCourse('content'), cursor: '0', remaining: 0 };
console.log(JSON.stringify(reply));
