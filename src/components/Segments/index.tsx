import { View } from 'react-native';
import { radius, space, themedStyles, useLargeText } from '../../theme';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface SegmentsProps<Value> {
  /** Names the group for a screen reader. */
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function Segments<Value extends string | number>({
  label,
  options,
  value,
  onChange,
}: SegmentsProps<Value>) {
  const styles = useStyles();
  // Equal shares would break large words, so each then takes what it needs.
  const flexBasis = useLargeText() ? 'auto' : 0;
  return (
    <View role="radiogroup" aria-label={label} style={styles.group}>
      {options.map(option => {
        const active = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            aria-checked={active}
            onPress={() => onChange(option.value)}
            style={[styles.segment, { flexBasis }, active && styles.active]}
          >
            <Text variant="label" weight="semiBold" color={active ? 'onMain' : 'text'} center>
              {option.label}
            </Text>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  group: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    padding: 3,
    backgroundColor: colors.card,
    borderColor: colors.hairline,
    borderWidth: 1,
    borderRadius: radius.row,
  },
  segment: { flexGrow: 1, flexShrink: 1, justifyContent: 'center', padding: space.xs },
  active: { backgroundColor: colors.main },
}));
