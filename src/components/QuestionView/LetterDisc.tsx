import { View } from 'react-native';
import { radius, space, themedStyles, typeScale, useTextScale } from '../../theme';
import { Text } from '../Text';

const LETTER_COLORS = { idle: 'text', chosen: 'onGold', right: 'onMain', wrong: 'onMain' } as const;

export function LetterDisc({
  letter,
  state,
}: {
  letter: string;
  state: keyof typeof LETTER_COLORS;
}) {
  const styles = useStyles();
  const side = typeScale.label.lineHeight * useTextScale() + space.sm;
  return (
    <View style={[styles.disc, styles[state], { width: side, height: side }]}>
      <Text variant="label" weight="bold" color={LETTER_COLORS[state]}>
        {letter}
      </Text>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  disc: {
    alignSelf: 'flex-start',
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
  },
  idle: { borderWidth: 1, borderColor: colors.edge },
  chosen: { backgroundColor: colors.gold },
  right: { backgroundColor: colors.success },
  wrong: { backgroundColor: colors.danger },
}));
