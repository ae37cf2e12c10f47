import { Path } from 'react-native-svg';
import { useTheme } from '../../theme';
import { pathThrough, type Point } from './scales';

// Each outline starts from the marker's center.
const circle = (r: number) => `m${-r} 0a${r} ${r} 0 1 0 ${2 * r} 0a${r} ${r} 0 1 0 ${-2 * r} 0`;
const square = (r: number) => `m${-r} ${-r}h${2 * r}v${2 * r}h${-2 * r}z`;
const triangle = (r: number) => `m0 ${-1.2 * r}l${1.1 * r} ${2 * r}h${-2.2 * r}z`;
const diamond = (r: number) =>
  `m0 ${-1.3 * r}l${1.3 * r} ${1.3 * r} ${-1.3 * r} ${1.3 * r} ${-1.3 * r} ${-1.3 * r}z`;

/** Shape and fill tell the series apart; color only helps. */
const MARKERS = [
  { outline: circle, open: false, color: 'text' },
  { outline: square, open: true, color: 'info' },
  { outline: triangle, open: false, color: 'warning' },
  { outline: diamond, open: true, color: 'success' },
  { outline: circle, open: true, color: 'danger' },
  { outline: square, open: false, color: 'secondary' },
] as const;

interface DataPathProps {
  series: number;
  /** Each run of points is joined by a line. */
  runs: readonly Point[][];
  radius?: number;
}

export function DataPath({ series, runs, radius = 3.5 }: DataPathProps) {
  const { colors } = useTheme();
  const { outline, open, color } = MARKERS[series % MARKERS.length] ?? MARKERS[0];
  const pen = { stroke: colors[color], strokeWidth: 1.5, strokeLinejoin: 'round' } as const;
  const markers = runs.flat().map(point => pathThrough([point]) + outline(radius));
  return (
    <>
      <Path {...pen} d={runs.map(pathThrough).join('')} fill="none" />
      <Path {...pen} d={markers.join('')} fill={open ? colors.card : colors[color]} />
    </>
  );
}
