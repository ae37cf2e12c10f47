export const asIdPrefix = (folder: string) =>
  folder
    .toLowerCase()
    .replace(/^content\//, '')
    .replace('.', '')
    .replaceAll('/', '-');

/** Tells whether an id belongs to folders such as `rbt/A` or `bcba/B.9`. No folders means all. */
export function scopeOf(folders: string[]): (id: string) => boolean {
  const prefixes = folders
    .map(asIdPrefix)
    .map(prefix => (/\d$/.test(prefix) ? `${prefix}-` : prefix));
  return id => prefixes.length === 0 || prefixes.some(prefix => id.startsWith(prefix));
}
