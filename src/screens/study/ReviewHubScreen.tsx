import Bookmark from 'lucide-react-native/icons/bookmark';
import CalendarClock from 'lucide-react-native/icons/calendar-clock';
import Dices from 'lucide-react-native/icons/dices';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sparkles from 'lucide-react-native/icons/sparkles';
import Timer from 'lucide-react-native/icons/timer';
import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { isExamWeek } from '../../../core/readiness/pace';
import { examSweep } from '../../../core/study/examSweep';
import { mocksToReview, questionsOn, REVIEW_LISTS } from '../../../core/study/reviewLists';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { Page } from '../../components/Page';
import { SectionTitle } from '../../components/SectionTitle';
import { Stack } from '../../components/Stack';
import { useQuotas } from '../../hooks/useLedger';
import { useStudyDay } from '../../hooks/useStudyDay';
import type { ScreenProps } from '../../navigation/routes';
import { IntroCard } from './IntroCard';

const ICONS = { missed: RotateCcw, bookmarked: Bookmark, guessed: Dices, unseen: Sparkles };

export default function ReviewHubScreen({ navigation }: ScreenProps<'ReviewHub'>) {
  const { t } = useTranslation();
  const day = useStudyDay();
  const { plan, questions } = useQuotas();
  const unswept = isExamWeek(day) ? examSweep(day).length : 0;
  const mocks = mocksToReview(day);
  const badge = (count: number) => (
    <Badge tone={count > 0 ? 'main' : 'neutral'} label={t('reviewHub.count', { count })} />
  );

  return (
    <Page
      header={
        <Header
          title={t('navigation.ReviewHub')}
          subtitle={plan === 'free' ? t('run.left', { count: questions }) : undefined}
          parent="/study"
        />
      }
    >
      {unswept > 0 && (
        <IntroCard
          icon={CalendarClock}
          title={t('reviewHub.list.sweep.title')}
          message={t('reviewHub.sweep', { count: unswept })}
        >
          <Button
            label={t('reviewHub.startSweep')}
            onPress={() => navigation.navigate('ReviewRun', { from: 'sweep' })}
          />
        </IntroCard>
      )}
      <Stack>
        <SectionTitle title={t('reviewHub.lists')} />
        {REVIEW_LISTS.map(from => {
          const count = questionsOn(day, from).length;
          return (
            <ListRow
              key={from}
              icon={ICONS[from]}
              tone={count > 0 ? 'gold' : 'neutral'}
              title={t(`reviewHub.list.${from}.title`)}
              hint={t(`reviewHub.list.${from}.${count > 0 ? 'hint' : 'empty'}`)}
              right={badge(count)}
              onPress={count > 0 ? () => navigation.navigate('ReviewRun', { from }) : undefined}
            />
          );
        })}
      </Stack>
      <Stack>
        <SectionTitle title={t('reviewHub.mocks')} />
        {mocks.map(({ mock: { id, kind, startedAt, result }, misses }) => (
          <ListRow
            key={id}
            icon={Timer}
            tone="ink"
            title={t(`mocks.kind.${kind}`)}
            hint={t('reviewHub.mockHint', {
              date: moment(startedAt).format('MMM D'),
              correct: result?.correct,
              total: result?.total,
            })}
            right={badge(misses)}
            onPress={() => navigation.navigate('ReviewRun', { from: 'mock', mockId: id })}
          />
        ))}
        {mocks.length === 0 && (
          <ListRow
            icon={Timer}
            tone="ink"
            title={t('reviewHub.openMocks')}
            hint={t('reviewHub.noMocks')}
            onPress={() => navigation.navigate('MockHub')}
          />
        )}
      </Stack>
    </Page>
  );
}
