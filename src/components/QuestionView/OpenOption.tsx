import Strikethrough from 'lucide-react-native/icons/strikethrough';
import Undo from 'lucide-react-native/icons/undo-2';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { space, useLargeText } from '../../theme';
import { IconButton } from '../IconButton';
import { useChoiceStyles } from '../OptionCard/useChoiceStyles';
import { Text } from '../Text';
import { Touchable } from '../Touchable';
import { LetterDisc } from './LetterDisc';

interface OpenOptionProps {
  id: string;
  letter: string;
  text: string;
  chosen: boolean;
  struck: boolean;
  onChoose: (optionId: string) => void;
  onStrike?: (optionId: string) => void;
}

export const OpenOption = memo(function OpenOption({
  id,
  letter,
  text,
  chosen,
  struck,
  onChoose,
  onStrike,
}: OpenOptionProps) {
  const { t } = useTranslation();
  const frame = useChoiceStyles();
  const stacked = useLargeText();
  return (
    <View style={styles.row}>
      <Touchable
        guarded
        role="radio"
        aria-checked={chosen}
        aria-label={t(struck ? 'question.struckOption' : 'question.option', { letter, text })}
        onPress={() => onChoose(id)}
        style={[frame.card, frame.grow, stacked && frame.stacked, chosen && frame.chosen]}
      >
        <LetterDisc letter={letter} state={chosen ? 'chosen' : 'idle'} />
        <Text
          grow={!stacked}
          color={struck ? 'secondary' : 'text'}
          style={[styles.text, struck && styles.struck]}
        >
          {text}
        </Text>
      </Touchable>
      {onStrike && (
        <IconButton
          role="checkbox"
          aria-checked={struck}
          icon={struck ? Undo : Strikethrough}
          label={t('question.strike', { letter })}
          color="secondary"
          onPress={() => onStrike(id)}
          style={stacked ? styles.corner : styles.strike}
        />
      )}
    </View>
  );
});

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  text: { paddingTop: 2 },
  struck: { textDecorationLine: 'line-through' },
  strike: { marginRight: -space.sm },
  corner: { position: 'absolute', top: space.row, right: space.xs },
});
