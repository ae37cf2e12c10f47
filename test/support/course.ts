import { createCatalog } from '../../core/content/catalog';
import { readCourse } from '../../content/tools/readCourse';

export const course = readCourse('content');
export const catalog = createCatalog(course);
