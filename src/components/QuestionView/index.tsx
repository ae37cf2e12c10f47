import {
  useCallback,
  useDeferredValue,
  useLayoutEffect,
  useRef,
  useState,
  type ReactNode,
} from 'react';
import { useTranslation } from 'react-i18next';
import type { Option, Question } from '../../../core/content/schema';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { FigureView } from '../FigureView';
import { Stack } from '../Stack';
import { Text } from '../Text';
import { letterAt } from './letters';
import { OpenOption } from './OpenOption';
import { RevealedOption } from './RevealedOption';
import { Verdict } from './Verdict';

interface QuestionViewProps {
  question: Question;
  /** The question's options in the order to show them. They are lettered by position. */
  options: readonly Option[];
  chosenId?: string | null;
  /** Shows the key and the explanations. With no `chosenId`, the question went unanswered. */
  revealed?: boolean;
  onChoose?: (optionId: string) => void;
  struckIds?: readonly string[];
  /** Offers strike-out, and is called both to strike and to restore. */
  onStrike?: (optionId: string) => void;
  /** Links, shown under the explanations. */
  footer?: ReactNode;
}

export function QuestionView({
  question,
  options,
  chosenId,
  revealed,
  onChoose,
  struckIds = [],
  onStrike,
  footer,
}: QuestionViewProps) {
  const { t } = useTranslation();
  const [lastOpenId, setLastOpenId] = useState(revealed ? undefined : question.id);
  if (!revealed && lastOpenId !== question.id) setLastOpenId(question.id);
  // The verdict answers the tap at once, and the notes follow a frame later.
  const explained = useDeferredValue(revealed) && revealed;

  // One handler for good, so that an answer redraws only the option chosen.
  const latestChoose = useRef(onChoose);
  useLayoutEffect(() => {
    latestChoose.current = revealed ? undefined : onChoose;
  });
  const choose = useCallback((optionId: string) => latestChoose.current?.(optionId), []);

  const lettered = options.map((option, position) => ({ ...option, letter: letterAt(position) }));
  const outcome = chosenId === question.correctId ? 'right' : 'wrong';

  return (
    <Stack gap="md">
      {!!question.vignette && (
        <Card>
          <Badge label={t('question.scenario')} tone="gold" />
          <Text>{question.vignette}</Text>
        </Card>
      )}
      {question.figure && <FigureView key={question.id} figure={question.figure} />}
      <Text variant="section" weight="semiBold" heading={2}>
        {question.stem}
      </Text>
      {revealed && (
        <Verdict
          outcome={chosenId ? outcome : 'unanswered'}
          answer={lettered.find(({ id }) => id === question.correctId)}
          rationale={question.rationale}
          fresh={lastOpenId === question.id}
        />
      )}
      {explained ? (
        <>
          <Stack role="list" aria-label={t('question.options')}>
            {lettered.map(({ letter, ...option }) => (
              <RevealedOption
                key={letter}
                letter={letter}
                option={option}
                chosen={option.id === chosenId}
                right={option.id === question.correctId}
              />
            ))}
          </Stack>
          {footer}
        </>
      ) : (
        <Stack key={`${question.id}/options`} role="radiogroup" aria-label={t('question.options')}>
          {lettered.map(({ id, letter, text }) => (
            <OpenOption
              key={letter}
              id={id}
              letter={letter}
              text={text}
              chosen={id === chosenId}
              struck={struckIds.includes(id)}
              onChoose={choose}
              onStrike={onStrike}
            />
          ))}
        </Stack>
      )}
    </Stack>
  );
}
