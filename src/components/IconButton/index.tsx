import type { LucideIcon } from 'lucide-react-native';
import { memo } from 'react';
import { StyleSheet } from 'react-native';
import { radius, type ColorName, type Fill } from '../../theme';
import { Icon, IconDisc } from '../Icon';
import { Touchable, type TouchableProps } from '../Touchable';

interface IconButtonProps extends Omit<TouchableProps, 'children'> {
  icon: LucideIcon;
  label: string;
  color?: ColorName;
  filled?: boolean;
  /** Sets the icon on a disc of this fill. */
  tone?: Fill;
}

export const IconButton = memo(function IconButton({
  icon,
  label,
  color,
  filled,
  tone,
  style,
  ...rest
}: IconButtonProps) {
  return (
    <Touchable
      aria-label={label}
      style={[styles.button, rest.disabled && styles.disabled, style]}
      {...rest}
    >
      {tone ? (
        <IconDisc icon={icon} tone={tone} size={40} />
      ) : (
        <Icon icon={icon} color={color} filled={filled} size={24} />
      )}
    </Touchable>
  );
});

const styles = StyleSheet.create({
  button: { alignItems: 'center', justifyContent: 'center', borderRadius: radius.round },
  disabled: { opacity: 0.4 },
});
