export const moveFocus = (view: HTMLElement) => view.focus({ preventScroll: true });
