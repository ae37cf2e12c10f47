/** Phones press a focused link themselves. */
export const pressOnEnter = (_press: () => void) => ({});
