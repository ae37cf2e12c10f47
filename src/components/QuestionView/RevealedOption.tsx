import Check from 'lucide-react-native/icons/check';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Option } from '../../../core/content/schema';
import { themedStyles, useLargeText } from '../../theme';
import { Icon } from '../Icon';
import { useChoiceStyles } from '../OptionCard/useChoiceStyles';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';
import { LetterDisc } from './LetterDisc';

interface RevealedOptionProps {
  letter: string;
  option: Option;
  chosen: boolean;
  right: boolean;
}

export function RevealedOption({ letter, option, chosen, right }: RevealedOptionProps) {
  const { t } = useTranslation();
  const frame = useChoiceStyles();
  const styles = useStyles();
  const stacked = useLargeText();
  const marked = right || chosen;
  const [state, color, icon] = right
    ? (['right', 'success', Check] as const)
    : (['wrong', 'danger', X] as const);
  return (
    <View
      accessible
      role="listitem"
      style={[frame.card, stacked && frame.stacked, marked && styles[state]]}
    >
      <LetterDisc letter={letter} state={marked ? state : 'idle'} />
      <Stack gap="xs" grow={!stacked} style={styles.words}>
        <Text weight={marked ? 'medium' : 'regular'}>{option.text}</Text>
        {marked && (
          <Row gap="xs">
            <Icon icon={icon} color={color} size={16} />
            <Text variant="label" weight="semiBold" color={color}>
              {t(chosen ? 'question.yourAnswer' : 'question.rightAnswer')}
            </Text>
          </Row>
        )}
        {!right && (
          <Text variant="small" color="secondary">
            {option.whyWrong}
          </Text>
        )}
      </Stack>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  right: { borderColor: colors.success, backgroundColor: colors.successTint },
  wrong: { borderColor: colors.danger, backgroundColor: colors.dangerTint },
  words: { paddingTop: 2 },
}));
