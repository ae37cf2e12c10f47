import Sun from 'lucide-react-native/icons/sun';
import moment from 'moment';
import { useTranslation } from 'react-i18next';
import type { WaitingQuestion } from '../../../../core/coach/waitingQuestion';
import { Badge } from '../../../components/Badge';
import { Card } from '../../../components/Card';
import { HeldBackNote } from '../../../components/HeldBackNote';
import { ListRow } from '../../../components/ListRow';
import { useLearner } from '../../../store/learner';
import { answerQuestion } from '../../../store/study';
import { CoachQuestion } from './CoachQuestion';
import type { Asking } from './useAsking';

export function DailyQuestionRow({ onPress }: { onPress(): void }) {
  const { t } = useTranslation();
  return (
    <ListRow
      plain
      icon={Sun}
      tone="ink"
      title={t('coach.daily.today')}
      right={<Badge tone="gold" label={t('coach.daily.free')} />}
      onPress={onPress}
    />
  );
}

export function DailyQuestion({
  waiting: { date, question, chosenId },
  onAsk,
}: {
  waiting: WaitingQuestion;
  onAsk: Asking['explain'];
}) {
  const { t } = useTranslation();
  const isToday = useLearner(state => state.today === date);
  const label = isToday
    ? t('coach.daily.today')
    : t('coach.daily.dated', { date: moment(date).format('MMM D') });
  return (
    <>
      <Badge icon={Sun} tone="ink" label={label} />
      {question ? (
        <CoachQuestion
          takesKeys
          question={question}
          optionSeed={date}
          chosenId={chosenId}
          onChoose={id =>
            answerQuestion(question, { chosenId: id, source: 'coach', reminderDate: date })
          }
          onAsk={onAsk}
        />
      ) : (
        <Card>
          <HeldBackNote />
        </Card>
      )}
    </>
  );
}
