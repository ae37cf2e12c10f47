import { createNavigationContainerRef } from '@react-navigation/native';
import BookA from 'lucide-react-native/icons/book-a';
import BookOpen from 'lucide-react-native/icons/book-open';
import CalendarCheck from 'lucide-react-native/icons/calendar-check';
import ChartLine from 'lucide-react-native/icons/chart-line';
import House from 'lucide-react-native/icons/house';
import Layers from 'lucide-react-native/icons/layers';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Settings from 'lucide-react-native/icons/settings';
import Timer from 'lucide-react-native/icons/timer';
import { useSyncExternalStore } from 'react';
import { useTranslation } from 'react-i18next';
import { useLearner, useTrack } from '../store/learner';
import { useSession } from '../store/session';
import type { MenuProps } from './MenuBody';
import type { NavItem } from './NavItem';
import type { LearnerParams } from './routes';

/** For code that is outside any screen, such as the rail and a notification's tap. */
export const learnerNavigation = createNavigationContainerRef<LearnerParams>();

const watchRoute = (listener: () => void) => learnerNavigation.addListener('state', listener);
const routeName = () =>
  learnerNavigation.isReady() ? learnerNavigation.getCurrentRoute()?.name : undefined;

export const useRouteName = () => useSyncExternalStore(watchRoute, routeName);

const TABS = [
  ['Home', House],
  ['Lessons', BookOpen],
  ['Study', Layers],
  ['Coach', MessageCircle],
  ['Progress', ChartLine],
] as const;

const MENU = [
  ['MockHub', Timer],
  ['MasteryMap', LayoutGrid],
  ['StudyPlan', CalendarCheck],
  ['Glossary', BookA],
  ['Settings', Settings],
] as const;

export function useTabItems(activeName?: string): NavItem[] {
  const { t } = useTranslation();
  return TABS.map(([screen, icon]) => ({
    icon,
    label: t(`navigation.${screen}`),
    active: screen === activeName,
    onPress: () => learnerNavigation.navigate('Tabs', { screen }, { pop: true }),
  }));
}

export function useMenu(activeName?: string): MenuProps {
  const { t } = useTranslation();
  const email = useSession(state => state.account?.email);
  const plan = useLearner(state => state.plan);
  const track = useTrack();
  return {
    account: {
      name: email ?? t('navigation.appleAccount'),
      detail: t(`navigation.plan.${plan}`, { track }),
    },
    items: MENU.map(([screen, icon]) => ({
      icon,
      label: t(`navigation.${screen}`),
      active: screen === activeName,
      onPress: () => learnerNavigation.navigate(screen, undefined, { pop: true }),
    })),
  };
}
