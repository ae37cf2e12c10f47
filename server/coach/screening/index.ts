import type { Catalog } from '../../../core/content/catalog';

/** Whether a message describes a real client, student, relative or supervisee. */
export function isAboutRealPerson(text: string, _catalog: Catalog): boolean {
  const ownsSomeone = /\b(my|our) (client|kid|kiddo|son|daughter|student|patient)\b/i.test(text);
  return ownsSomeone || (/\b(he|she|him|his|her)\b/i.test(text) && /\b(i|we|my)\b/i.test(text));
}
