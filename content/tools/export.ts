import { readCourse } from './readCourse';

console.log(JSON.stringify({ ...readCourse('content'), removed: [], cursor: '' }));
