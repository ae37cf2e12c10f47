import type { Question } from '../../../../core/content/schema';
import { optionOrder } from '../../../../core/study/practice';
import { ExplanationLinks } from '../../../components/ExplanationLinks';
import { QuestionView } from '../../../components/QuestionView';
import { optionShortcuts } from '../../../components/QuestionView/letters';
import { useShortcuts } from '../../../hooks/useShortcuts';

interface CoachQuestionProps {
  question: Question;
  optionSeed: string;
  chosenId?: string;
  /** Only one question on the page may answer to the keyboard. */
  takesKeys: boolean;
  onChoose(optionId: string): void;
  onAsk(question: Question, chosenId?: string): void;
}

export function CoachQuestion(props: CoachQuestionProps) {
  const { question, chosenId, onChoose } = props;
  const options = optionOrder(question, props.optionSeed);
  useShortcuts(props.takesKeys && !chosenId ? optionShortcuts(options, onChoose) : {});
  return (
    <QuestionView
      question={question}
      options={options}
      chosenId={chosenId}
      revealed={!!chosenId}
      onChoose={onChoose}
      footer={
        <ExplanationLinks
          question={question}
          chosenId={chosenId}
          onAsk={() => props.onAsk(question, chosenId)}
        />
      }
    />
  );
}
