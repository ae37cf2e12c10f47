import Check from 'lucide-react-native/icons/check';
import ChevronDown from 'lucide-react-native/icons/chevron-down';
import ChevronUp from 'lucide-react-native/icons/chevron-up';
import Flag from 'lucide-react-native/icons/flag';
import Minus from 'lucide-react-native/icons/minus';
import Timer from 'lucide-react-native/icons/timer';
import X from 'lucide-react-native/icons/x';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import type { Question } from '../../../core/content/schema';
import type { MockItem } from '../../../core/mocks/items';
import { optionOrder } from '../../../core/study/practice';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { ExplanationLinks } from '../../components/ExplanationLinks';
import { FigureView } from '../../components/FigureView';
import { HeldBackNote } from '../../components/HeldBackNote';
import { QuestionView } from '../../components/QuestionView';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useCourse } from '../../hooks/useStudyDay';
import { useLearner } from '../../store/learner';
import { space } from '../../theme';
import { durationInWords } from './durationInWords';

const OUTCOMES = {
  right: { tone: 'success', icon: Check },
  wrong: { tone: 'danger', icon: X },
  unanswered: { tone: 'neutral', icon: Minus },
} as const;

interface ReviewItemProps {
  mockId: string;
  item: MockItem;
  /** Its wording is hidden too, so that the verdict tells nothing about the open mock. */
  heldBack: boolean;
  expanded: boolean;
  onToggle: (number: number) => void;
}

export const ReviewItem = memo(function ReviewItem({
  mockId,
  item,
  heldBack,
  expanded,
  onToggle,
}: ReviewItemProps) {
  const { t } = useTranslation();
  const { number, chosenId, correct, flagged, spentMs } = item;
  const question = useCourse().catalog.question(item.questionId);
  const paid = useLearner(state => state.plan === 'pro');
  const miss = chosenId ? 'wrong' : 'unanswered';
  const outcome = correct ? 'right' : miss;
  const title = t('mocks.review.question', { number });
  return (
    <Card role="article" aria-label={title} style={styles.card}>
      <Row wrap gap="sm">
        <Text variant="label" weight="bold" heading={2} style={styles.title}>
          {title}
        </Text>
        {paid && spentMs > 0 && <Badge icon={Timer} label={durationInWords(spentMs)} />}
        {flagged && <Badge tone="warning" icon={Flag} label={t('mocks.runner.flagged')} />}
        <Badge {...OUTCOMES[outcome]} label={t(`question.verdict.${outcome}`)} />
      </Row>
      {heldBack && <HeldBackNote />}
      {!heldBack && !question && <Text color="secondary">{t('mocks.questionPending.title')}</Text>}
      {!heldBack && question && (
        <>
          {expanded ? (
            <QuestionView
              revealed
              question={question}
              options={optionOrder(question, mockId)}
              chosenId={chosenId}
              footer={<ExplanationLinks question={question} chosenId={chosenId} />}
            />
          ) : (
            <Digest question={question} wrongId={correct ? undefined : chosenId} />
          )}
          <Button
            small
            guarded
            variant="outlined"
            icon={expanded ? ChevronUp : ChevronDown}
            label={t(expanded ? 'mocks.review.collapse' : 'mocks.review.expand')}
            aria-expanded={expanded}
            onPress={() => onToggle(number)}
          />
        </>
      )}
    </Card>
  );
});

function Digest({ question, wrongId }: { question: Question; wrongId: string | undefined }) {
  const { t } = useTranslation();
  const answer = (optionId: string, label: string, color: 'success' | 'danger') => (
    <View>
      <Text variant="caption" weight="semiBold" color={color}>
        {label}
      </Text>
      <Text weight="medium">{question.options.find(({ id }) => id === optionId)?.text}</Text>
    </View>
  );
  return (
    <>
      {!!question.vignette && <Text variant="small">{question.vignette}</Text>}
      {question.figure && <FigureView figure={question.figure} />}
      <Text variant="strong">{question.stem}</Text>
      {!!wrongId && answer(wrongId, t('question.yourAnswer'), 'danger')}
      {answer(question.correctId, t('question.rightAnswer'), 'success')}
      <Text variant="small" color="secondary">
        {question.rationale}
      </Text>
    </>
  );
}

const styles = StyleSheet.create({ card: { marginBottom: space.row }, title: { flexGrow: 1 } });
