import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { XP } from '../../../../core/account/xp';
import { dailyTenResult } from '../../../../core/study/runResult';
import type { StudyDay } from '../../../../core/study/studyDay';
import { Button } from '../../../components/Button';
import { Header } from '../../../components/Header';
import { Page } from '../../../components/Page';
import { useShortcuts } from '../../../hooks/useShortcuts';
import { RunSummary } from '../run/RunSummary';
import { StreakCard } from './StreakCard';

export function DailyTenEnd({ day }: { day: StudyDay }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const goHome = () => navigation.navigate('Tabs', { screen: 'Home' }, { pop: true });
  useShortcuts({ Enter: goHome }, { guarded: true });
  return (
    <Page
      header={<Header title={t('navigation.DailyTen')} />}
      actions={<Button guarded label={t('dailyTen.home')} onPress={goHome} />}
    >
      <RunSummary
        drawing="trophy"
        title={t('dailyTen.title')}
        message={t('dailyTen.message', { bonus: XP.dailyTen })}
        result={dailyTenResult(day)}
      >
        <StreakCard date={day.today} />
      </RunSummary>
    </Page>
  );
}
