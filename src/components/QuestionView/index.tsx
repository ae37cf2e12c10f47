import { useDeferredValue, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import useLatestCallback from 'use-latest-callback';
import type { Option, Question } from '../../../core/content/schema';
import { Stack } from '../Stack';
import { letterAt } from './letters';
import { OpenOption } from './OpenOption';
import { Prompt } from './Prompt';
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
  const choose = useLatestCallback((optionId: string) => revealed || onChoose?.(optionId));

  const lettered = options.map((option, position) => ({ ...option, letter: letterAt(position) }));
  const outcome = chosenId === question.correctId ? 'right' : 'wrong';

  return (
    <Stack gap="md">
      <Prompt question={question} />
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
              chosen={!revealed && id === chosenId}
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
