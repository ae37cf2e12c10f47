import type { LucideIcon } from 'lucide-react-native';
import { ActivityIndicator } from 'react-native';
import { size, space, themedStyles, useTheme } from '../../theme';
import { Icon } from '../Icon';
import { Text } from '../Text';
import { Touchable, type TouchableProps } from '../Touchable';

const LABEL_COLORS = {
  main: 'onMain',
  gold: 'onGold',
  outlined: 'text',
  quiet: 'text',
  danger: 'onMain',
} as const;

export interface ButtonProps extends Omit<TouchableProps, 'children'> {
  label: string;
  variant?: keyof typeof LABEL_COLORS;
  icon?: LucideIcon;
  busy?: boolean;
  small?: boolean;
  /** Shares a row equally with its neighbors. */
  grow?: boolean;
}

export function Button({
  label,
  variant = 'main',
  icon,
  busy,
  disabled,
  small,
  grow,
  style,
  ...rest
}: ButtonProps) {
  const styles = useStyles();
  const { colors } = useTheme();
  const color = LABEL_COLORS[variant];
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || busy}
      style={[
        styles.button,
        styles[variant],
        !small && styles.tall,
        grow && styles.grow,
        disabled && styles.disabled,
        style,
      ]}
      {...rest}
    >
      {busy ? (
        <ActivityIndicator aria-hidden color={colors[color]} />
      ) : (
        icon && <Icon icon={icon} color={color} size={small ? 16 : 20} />
      )}
      <Text variant={small ? 'label' : 'strong'} weight="semiBold" color={color} center>
        {label}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  button: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.sm,
    paddingHorizontal: space.row,
    paddingVertical: space.sm,
  },
  tall: { minHeight: size.control, paddingHorizontal: space.md },
  grow: { flex: 1 },
  disabled: { opacity: 0.4 },
  main: { backgroundColor: colors.main },
  gold: { backgroundColor: colors.gold },
  outlined: { borderWidth: 1, borderColor: colors.edge },
  quiet: {},
  danger: { backgroundColor: colors.danger },
}));
