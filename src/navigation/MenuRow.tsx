import { Icon } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { radius, space, themedStyles } from '../theme';
import type { NavItem } from './NavItem';

export function MenuRow({
  label,
  icon,
  onPress,
  active = false,
  tab,
}: NavItem & { tab?: boolean }) {
  const styles = useStyles();
  const color = active ? 'onMain' : 'text';
  return (
    <Touchable
      {...(tab ? { role: 'tab', 'aria-selected': active } : { 'aria-current': active && 'page' })}
      onPress={onPress}
      style={[styles.row, active && styles.active]}
    >
      <Icon icon={icon} color={color} size={22} />
      <Text weight={tab ? 'semiBold' : 'medium'} color={color} grow>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.row,
    paddingHorizontal: space.row,
    borderRadius: radius.row,
  },
  active: { backgroundColor: colors.main },
}));
