import Check from 'lucide-react-native/icons/check';
import CircleQuestionMark from 'lucide-react-native/icons/circle-question-mark';
import X from 'lucide-react-native/icons/x';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { quizChoice } from '../../../../core/coach/quiz';
import { heldBackIds } from '../../../../core/mocks/mock';
import { Card } from '../../../components/Card';
import { HeldBackNote } from '../../../components/HeldBackNote';
import { ListRow } from '../../../components/ListRow';
import { Text } from '../../../components/Text';
import { useStudyDay } from '../../../hooks/useStudyDay';
import { answerQuestion } from '../../../store/study';
import { CoachQuestion } from './CoachQuestion';
import type { Asking } from './useAsking';

interface QuizProps {
  messageId: string;
  questionId: string;
  isLatest: boolean;
  onAsk: Asking['explain'];
}

const LOOKS = {
  right: { icon: Check, tone: 'success' },
  wrong: { icon: X, tone: 'danger' },
  open: { icon: CircleQuestionMark, tone: 'neutral' },
} as const;

/** Folds to one row once the conversation has moved on. */
export function Quiz({ messageId, questionId, isLatest, onAsk }: QuizProps) {
  const { t } = useTranslation();
  const { catalog, ledger } = useStudyDay();
  const [unfolded, setUnfolded] = useState(false);
  const question = catalog.question(questionId);
  const chosenId = quizChoice(ledger, questionId, messageId);

  if (heldBackIds(ledger).has(questionId))
    return (
      <Card>
        <HeldBackNote />
      </Card>
    );
  if (!question || (catalog.isRetired(questionId) && !chosenId)) {
    return (
      <Text variant="small" color="secondary">
        {t('coach.quiz.gone')}
      </Text>
    );
  }
  if (isLatest || unfolded) {
    return (
      <CoachQuestion
        question={question}
        optionSeed={messageId}
        chosenId={chosenId}
        takesKeys={isLatest}
        onChoose={id => answerQuestion(question, { chosenId: id, source: 'coach' }, messageId)}
        onAsk={onAsk}
      />
    );
  }
  const verdict = chosenId === question.correctId ? 'right' : 'wrong';
  const state = chosenId ? verdict : 'open';
  return (
    <Card>
      <ListRow
        plain
        {...LOOKS[state]}
        title={t(`coach.quiz.${state}`)}
        hint={question.stem}
        onPress={() => setUnfolded(true)}
      />
    </Card>
  );
}
