import { radius, themedStyles } from '../../theme';
import { Button, type ButtonProps } from '../Button';

interface ChipProps extends Pick<
  ButtonProps,
  'label' | 'icon' | 'onPress' | 'disabled' | 'aria-label'
> {
  /** Given, the chip is a filter that is on or off. Left out, it is a button. */
  selected?: boolean;
}

export function Chip({ selected, ...button }: ChipProps) {
  const styles = useStyles();
  return (
    <Button
      small
      variant={selected ? 'main' : 'outlined'}
      role={selected === undefined ? 'button' : 'checkbox'}
      aria-checked={selected}
      style={[styles.chip, selected ? styles.on : styles.off]}
      {...button}
    />
  );
}

const useStyles = themedStyles(colors => ({
  chip: { alignSelf: 'flex-start', maxWidth: '100%', borderWidth: 1, borderRadius: radius.bar },
  on: { borderColor: colors.main },
  off: { backgroundColor: colors.card },
}));
