const LONGEST_TAP_MS = 400;
/** A finger that lands this soon after a scroll may mean only to stop it. */
const COASTING_MS = 200;
const WATCHING = { capture: true, passive: true };

let scrolledAt = -Infinity;
/** When a lone finger, which has not moved since, landed on a still page. */
let landedAt = -Infinity;

function land({ timeStamp, touches }: TouchEvent): void {
  landedAt = touches.length === 1 && timeStamp - scrolledAt > COASTING_MS ? timeStamp : -Infinity;
}

addEventListener('scroll', ({ timeStamp }) => (scrolledAt = timeStamp), WATCHING);
addEventListener('touchstart', land, WATCHING);
addEventListener('touchmove', () => (landedAt = -Infinity), WATCHING);

/** Whether a lifting finger can only have meant a tap, and need not take the focus from a field. */
export const endsPlainTap = ({ cancelable, timeStamp }: Event) =>
  cancelable &&
  timeStamp - landedAt < LONGEST_TAP_MS &&
  !document.activeElement?.matches('input, textarea, select');

export function holdsHighlight(control: Element): boolean {
  const selection = getSelection();
  return selection?.type === 'Range' && control.contains(selection.anchorNode);
}
