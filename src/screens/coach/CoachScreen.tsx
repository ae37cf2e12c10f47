import type { BottomTabNavigationProp } from '@react-navigation/bottom-tabs';
import { useNavigation } from '@react-navigation/native';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import Sun from 'lucide-react-native/icons/sun';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { waitingQuestion } from '../../../core/coach/waitingQuestion';
import { Button } from '../../components/Button';
import { Chip } from '../../components/Chip';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { notify } from '../../components/Notices/notify';
import { Page } from '../../components/Page';
import { useQuotas } from '../../hooks/useLedger';
import { useStudyDay } from '../../hooks/useStudyDay';
import type { ScreenProps, TabParams } from '../../navigation/routes';
import { Composer } from './chat/Composer';
import { Conversation } from './chat/Conversation';
import { DailyQuestion, DailyQuestionRow } from './chat/DailyQuestion';
import { useKeyboardCoversTabs } from './chat/keyboard';
import { useAsking, type Asking } from './chat/useAsking';

export default function CoachScreen({ route, navigation }: ScreenProps<'Coach'>) {
  const tab = useNavigation<BottomTabNavigationProp<TabParams, 'Coach'>>();
  const { t } = useTranslation();
  const { questionId, chosenId, reminderDate } = route.params ?? {};
  const day = useStudyDay();
  const { plan, coachMessages } = useQuotas();
  const asking = useAsking();
  const tabsCovered = useKeyboardCoversTabs();
  // "Ask the coach" pushes the tabs over the run that it was pressed in.
  const [coversRun] = useState(() => !!navigation.getParent()?.canGoBack());

  const daily = waitingQuestion(day, reminderDate);
  const showChat = () => tab.replaceParams({});
  const showDaily = () => tab.replaceParams({ reminderDate: daily?.date });
  const backToRun = {
    icon: ChevronLeft,
    label: t('coach.suggest.back'),
    onPress: () => navigation.getParent()?.goBack(),
  };
  const openPlan = {
    icon: CalendarCheck,
    label: t('navigation.StudyPlan'),
    onPress: () => navigation.navigate('StudyPlan'),
  };

  // The question leaves the address as it is asked, so a reload does not ask again.
  const askLinked = useEffectEvent((id: string) => {
    const question = day.catalog.question(id);
    showChat();
    if (!question) return notify(t('coach.quiz.gone'), 'warning');
    asking.explain(question, question.options.find(option => option.id === chosenId)?.id);
  });
  useEffect(() => {
    if (questionId && !reminderDate) askLinked(questionId);
  }, [questionId, reminderDate]);

  const header = (
    <Header
      title={t('navigation.Coach')}
      subtitle={plan === 'free' ? t('coach.left', { count: coachMessages }) : t('coach.pro')}
      left={coversRun ? <IconButton {...backToRun} label={t('common.back')} /> : null}
      right={<IconButton {...openPlan} />}
    >
      {daily && !daily.chosenId && !reminderDate && <DailyQuestionRow onPress={showDaily} />}
    </Header>
  );

  if (daily && reminderDate) {
    const explainInChat: Asking['explain'] = (...answer) => {
      showChat();
      asking.explain(...answer);
    };
    return (
      <Page key={daily.date} tabs header={header}>
        <DailyQuestion waiting={daily} onAsk={explainInChat} />
        <Button
          variant={daily.question && !daily.chosenId ? 'quiet' : 'main'}
          label={t('coach.daily.back')}
          onPress={showChat}
        />
      </Page>
    );
  }

  return (
    <Page tabs={!tabsCovered} header={header} actions={<Composer asking={asking} />}>
      <Conversation
        asking={asking}
        links={
          <>
            {!!daily?.chosenId && (
              <Chip icon={Sun} label={t('coach.daily.today')} onPress={showDaily} />
            )}
            {coversRun && <Chip {...backToRun} />}
          </>
        }
      />
    </Page>
  );
}
