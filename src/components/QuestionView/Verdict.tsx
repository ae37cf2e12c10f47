import CircleCheck from 'lucide-react-native/icons/circle-check';
import CircleMinus from 'lucide-react-native/icons/circle-minus';
import CircleX from 'lucide-react-native/icons/circle-x';
import { useContext, useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { radius, shadow, space, themedStyles, useTheme } from '../../theme';
import { Announced } from '../Announced';
import { Icon } from '../Icon';
import { ScrollToContext } from '../Page/PageScroll';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';

const LOOKS = {
  right: { icon: CircleCheck, color: 'success' },
  wrong: { icon: CircleX, color: 'danger' },
  unanswered: { icon: CircleMinus, color: 'main' },
} as const;

interface VerdictProps {
  outcome: keyof typeof LOOKS;
  answer: { letter: string; text: string } | undefined;
  rationale: string;
  /** The answer was given just now, so the verdict is read out and brought into sight. */
  fresh: boolean;
}

export function Verdict({ outcome, answer, rationale, fresh }: VerdictProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const scrollTo = useContext(ScrollToContext);
  const card = useRef<View>(null);

  useEffect(() => {
    if (fresh && card.current) scrollTo?.(card.current);
  }, [fresh, scrollTo]);

  const { icon, color } = LOOKS[outcome];
  const headline = t(`question.verdict.${outcome}`);
  const correction = outcome !== 'right' && answer && t('question.answerIs', answer);
  const spoken = [headline, correction, rationale].filter(Boolean).join('. ');
  const content = (
    <>
      <Row gap="sm" style={[styles.head, { backgroundColor: colors[color] }]}>
        <Icon icon={icon} color="onMain" />
        <Text weight="bold" color="onMain">
          {headline}
        </Text>
      </Row>
      <Stack gap="sm" style={styles.body}>
        {!!correction && <Text variant="strong">{correction}</Text>}
        <Text>{rationale}</Text>
      </Stack>
    </>
  );
  return (
    <View ref={card} style={[styles.card, { borderColor: colors[color] }]}>
      {fresh ? <Announced message={spoken}>{content}</Announced> : content}
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  card: {
    overflow: 'hidden',
    borderWidth: 1,
    borderRadius: radius.row,
    backgroundColor: colors.card,
    boxShadow: shadow.card,
  },
  head: { paddingHorizontal: space.md, paddingVertical: space.sm },
  body: { paddingHorizontal: space.md, paddingVertical: space.row },
}));
