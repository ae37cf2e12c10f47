import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import type { CoachMessage } from '../../../../core/wire/coach';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useCourse } from '../../../hooks/useStudyDay';
import { radius, shadow, space, themedStyles } from '../../../theme';

export function CoachBubble({ children }: PropsWithChildren) {
  const styles = useStyles();
  return <Stack style={[styles.bubble, styles.coach]}>{children}</Stack>;
}

type LearnerWords = Partial<Pick<CoachMessage, 'text' | 'questionId' | 'outcome'>>;

export function LearnerBubble({ words }: { words: LearnerWords }) {
  const { text, questionId = '', outcome = 'answer' } = words;
  const { t } = useTranslation();
  const styles = useStyles();
  const question = useCourse().catalog.question(questionId);
  if (outcome !== 'answer') {
    return (
      <Stack style={[styles.bubble, styles.unsaved]}>
        <Text variant="small" color="secondary">
          {t(`coach.unsaved.${outcome}`)}
        </Text>
      </Stack>
    );
  }
  return (
    <Stack gap="sm" style={[styles.bubble, styles.learner]}>
      {question && (
        <Text variant="small" color="onMain" style={styles.quote}>
          {question.stem}
        </Text>
      )}
      <Text selectable color="onMain">
        {text}
      </Text>
    </Stack>
  );
}

const useStyles = themedStyles(colors => ({
  bubble: {
    flexShrink: 1,
    maxWidth: 560,
    paddingHorizontal: space.md,
    paddingVertical: space.row,
    borderRadius: radius.card,
  },
  coach: {
    borderBottomLeftRadius: radius.badge,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    boxShadow: shadow.card,
  },
  learner: { borderBottomRightRadius: radius.badge, backgroundColor: colors.main },
  unsaved: {
    borderBottomRightRadius: radius.badge,
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.edge,
  },
  quote: { paddingLeft: space.sm, borderLeftWidth: 2, borderColor: colors.gold },
}));
