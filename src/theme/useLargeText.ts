import { useTextScale } from './useTextScale';

const LARGE_FROM = 1.4;

/** From this size on, a long word needs the whole width of a phone. */
export const useLargeText = () => useTextScale() >= LARGE_FROM;
