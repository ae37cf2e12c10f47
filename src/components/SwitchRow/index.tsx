import type { LucideIcon } from 'lucide-react-native';
import { Platform, Pressable, StyleSheet, Switch } from 'react-native';
import { radius, size, useTheme } from '../../theme';
import { ListRow } from '../ListRow';
import { Row } from '../Stack';

interface SwitchRowProps {
  title: string;
  hint?: string;
  icon?: LucideIcon;
  value: boolean;
  onChange: (value: boolean) => void;
  disabled?: boolean;
}

export function SwitchRow({ value, onChange, disabled, ...words }: SwitchRowProps) {
  const { colors } = useTheme();
  return (
    <Row>
      {/* The words widen the target for a finger; the switch is the one control for the rest. */}
      <Pressable
        accessible={false}
        tabIndex={-1}
        disabled={disabled}
        onPress={() => onChange(!value)}
        style={styles.words}
      >
        <ListRow plain tone="neutral" {...words} />
      </Pressable>
      <Switch
        aria-label={words.title}
        value={value}
        onValueChange={onChange}
        disabled={disabled}
        trackColor={{ false: colors.edge, true: colors.gold }}
        ios_backgroundColor={colors.edge}
        thumbColor={value ? colors.main : colors.paper}
        {...Platform.select({ web: { activeThumbColor: colors.main, style: styles.webSwitch } })}
      />
    </Row>
  );
}

const styles = StyleSheet.create({
  words: { flex: 1, minHeight: size.target, justifyContent: 'center' },
  webSwitch: { height: 24, borderRadius: radius.round },
});
