const LONGEST_TAP_MS = 400;
/** A finger that lands this soon after the page coasted may mean only to stop it. */
const COASTING_MS = 200;
const WATCHING = { capture: true, passive: true };

let wasDragged = false;
let coastedAt = -Infinity;
/** When a lone finger landed on a still page. */
let landedAt = -Infinity;

function land({ timeStamp, touches }: TouchEvent): void {
  landedAt = touches.length === 1 && timeStamp - coastedAt > COASTING_MS ? timeStamp : -Infinity;
  wasDragged = false;
}

addEventListener('touchstart', land, WATCHING);
addEventListener('touchmove', () => (wasDragged = true), WATCHING);
addEventListener('scroll', ({ timeStamp }) => wasDragged && (coastedAt = timeStamp), WATCHING);

/** Whether a lifting finger can only have meant a tap, and need not take the focus from a field. */
export const endsPlainTap = ({ cancelable, timeStamp }: Event) =>
  cancelable &&
  !wasDragged &&
  timeStamp - landedAt < LONGEST_TAP_MS &&
  !document.activeElement?.matches('input, textarea, select');

export function holdsHighlight(control: Element): boolean {
  const selection = getSelection();
  return selection?.type === 'Range' && control.contains(selection.anchorNode);
}
