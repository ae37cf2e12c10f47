import type { GradientProps } from './GradientProps';

/** A browser draws its own gradient far sooner than an SVG's. */
export function Gradient({ stops, diagonal }: GradientProps) {
  const colors = stops.map(({ offset, color }) => `${color} ${100 * offset}%`);
  const background = `linear-gradient(to bottom ${diagonal ? 'right' : ''}, ${colors.join()})`;
  return <div style={{ position: 'absolute', inset: 0, background }} />;
}
