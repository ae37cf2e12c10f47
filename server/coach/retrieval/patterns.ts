/** Comma-separated phrases as one alternation. A phrase may use regex syntax that has no ", ". */
export const anyOf = (phrases: string) => `(?:${phrases.trim().split(/,\s+/).join('|')})`;

/** Up to `most` words of one sentence. Every repeat is bounded, so no pattern can blow up. */
export const gap = (most: number) => `(?:\\w{1,30} ){0,${most}}`;

/** Finds any of the phrases, as whole words, in lower-case words joined by single spaces. */
export const pattern = (phrases: string) => new RegExp(`(?<!\\w)${anyOf(phrases)}(?!\\w)`);
