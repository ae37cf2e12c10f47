/** Keys are `KeyboardEvent.key` values, with letters in lower case and `Space` for the space bar. */
export type Shortcuts = Record<string, (() => void) | undefined>;

/** With `guarded`, a key struck twice in an instant acts once. */
export type UseShortcuts = (shortcuts: Shortcuts, options?: { guarded?: boolean }) => void;

/** Phones have no shortcuts. */
export const useShortcuts: UseShortcuts = () => {};
