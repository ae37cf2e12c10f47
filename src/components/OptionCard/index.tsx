import Check from 'lucide-react-native/icons/check';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { radius, themedStyles, useTextScale } from '../../theme';
import { IconDisc } from '../Icon';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { useChoiceStyles } from './useChoiceStyles';

interface OptionCardProps extends PropsWithChildren {
  title: string;
  hint?: string;
  selected: boolean;
  onPress: () => void;
  role?: 'radio' | 'checkbox';
  /** Shares a row equally with its neighbors. Let the row wrap, for large text. */
  grow?: boolean;
}

const MARK = 24;
const NARROWEST_CARD = 120;

/** Group radios in a `Row` or `Stack` that has `role="radiogroup"` and a label. */
export function OptionCard({
  title,
  hint,
  selected,
  onPress,
  role = 'radio',
  grow,
  children,
}: OptionCardProps) {
  const frame = useChoiceStyles();
  const styles = useStyles();
  const flexBasis = NARROWEST_CARD * useTextScale();
  return (
    <Touchable
      role={role}
      aria-checked={selected}
      onPress={onPress}
      style={[frame.card, selected && frame.chosen, grow && [styles.share, { flexBasis }]]}
    >
      <Stack gap="xs" grow>
        <Row gap="sm" align="flex-start">
          <Text variant="strong" grow>
            {title}
          </Text>
          {selected ? <IconDisc icon={Check} size={MARK} /> : <View style={styles.ring} />}
        </Row>
        {!!hint && (
          <Text variant="small" color="secondary">
            {hint}
          </Text>
        )}
        {children}
      </Stack>
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  share: { flexGrow: 1, flexShrink: 1 },
  ring: {
    width: MARK,
    height: MARK,
    borderRadius: radius.round,
    borderWidth: 2,
    borderColor: colors.edge,
  },
}));
