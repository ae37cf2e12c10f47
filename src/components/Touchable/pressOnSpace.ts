/** Phones press a focused control themselves. */
export const pressOnSpace = (_press: () => void) => ({});
