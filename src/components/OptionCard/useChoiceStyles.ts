import { radius, space, themedStyles } from '../../theme';

/** The frame of anything that is picked from a few: a plan, a track, an answer. */
export const useChoiceStyles = themedStyles(colors => ({
  card: {
    flexDirection: 'row',
    gap: space.row,
    padding: space.row,
    borderWidth: 2,
    borderRadius: radius.row,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.accentEdge, backgroundColor: colors.accentTint },
  /** For large text: an answer's words go under its letter. */
  stacked: { flexDirection: 'column', gap: 0 },
  grow: { flex: 1 },
}));
