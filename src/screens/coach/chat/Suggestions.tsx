import ArrowRight from 'lucide-react-native/icons/arrow-right';
import Lightbulb from 'lucide-react-native/icons/lightbulb';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Target from 'lucide-react-native/icons/target';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import type { CoachMessage } from '../../../../core/wire/coach';
import { Chip } from '../../../components/Chip';
import { Row } from '../../../components/Stack';
import type { Asking } from './useAsking';

interface SuggestionsProps extends PropsWithChildren {
  latest?: CoachMessage;
  asking: Asking;
}

/** What to say next, one tap each. */
export function Suggestions({ latest, asking: { say, quiz }, children }: SuggestionsProps) {
  const { t } = useTranslation();
  const saying = (label: string) => ({ label, onPress: () => say(label) });
  const quizzing = (label: string, id: string) => ({ label, onPress: () => quiz(label, id) });
  const explainedId = latest?.mode === 'explain' && latest.lessonRefs[0];
  return (
    <Row wrap gap="sm" justify={latest ? 'flex-start' : 'center'}>
      {!latest && <Chip icon={Lightbulb} {...saying(t('coach.suggest.example'))} />}
      {!!latest?.topicId && (
        <Chip icon={ArrowRight} {...quizzing(t('coach.suggest.next'), latest.topicId)} />
      )}
      {!!explainedId && (
        <>
          <Chip icon={Lightbulb} {...saying(t('coach.suggest.another'))} />
          <Chip icon={Target} {...quizzing(t('coach.suggest.quizThis'), explainedId)} />
        </>
      )}
      <Chip icon={ListChecks} {...saying(t('coach.suggest.quiz'))} />
      {children}
    </Row>
  );
}
