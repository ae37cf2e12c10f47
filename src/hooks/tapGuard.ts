/** Long enough for a bounced finger, and shorter than anyone needs to read what came next. */
export const DOUBLE_TAP_MS = 250;
const FINGER_SLIP = 24;

/** Where a finger landed, or the name of a key. */
type Spot = { pageX: number; pageY: number } | string;

let last: { spot: Spot; at: number } | undefined;

const isSameSpot = (a: Spot, b: Spot) =>
  typeof a === 'string' || typeof b === 'string'
    ? a === b
    : Math.hypot(a.pageX - b.pageX, a.pageY - b.pageY) <= FINGER_SLIP;

/**
 * Notes a tap or key and says whether it only echoes the one before. It goes by place and not by
 * control, because the first tap often puts another control under the finger.
 */
export function noteStroke(spot: Spot, at: number): 'fresh' | 'echo' {
  if (last && at - last.at < DOUBLE_TAP_MS && isSameSpot(last.spot, spot)) return 'echo';
  last = { spot, at };
  return 'fresh';
}

export interface Tap {
  nativeEvent: { pageX: number; pageY: number; timestamp?: number };
  timeStamp: number;
}

/** Uses the time of the touch itself, since a slow render delays the second tap's handler. */
export const noteTap = ({ nativeEvent: { pageX, pageY, timestamp }, timeStamp }: Tap) =>
  noteStroke({ pageX, pageY }, timestamp ?? timeStamp);
