import { lazy, type ComponentType } from 'react';
import HomeScreen from '../screens/home/HomeScreen';
import type { LearnerParams, ScreenProps, TabParams } from './routes';

type Screens<Names extends keyof (LearnerParams & TabParams)> = {
  [Name in Names]: ComponentType<ScreenProps<Name>>;
};

export const TAB_SCREENS: Screens<keyof TabParams> = {
  Home: HomeScreen,
  Lessons: lazy(() => import('../screens/lessons/LessonsScreen')),
  Study: lazy(() => import('../screens/study/StudyScreen')),
  Coach: lazy(() => import('../screens/coach/CoachScreen')),
  Progress: lazy(() => import('../screens/readiness/ProgressScreen')),
};

export const DETAIL_SCREENS: Screens<Exclude<keyof LearnerParams, 'Tabs'>> = {
  Onboarding: lazy(() => import('../screens/onboarding/OnboardingScreen')),
  StarterResult: lazy(() => import('../screens/onboarding/StarterResultScreen')),
  DailyTen: lazy(() => import('../screens/study/DailyTenScreen')),
  Lesson: lazy(() => import('../screens/lessons/LessonScreen')),
  Glossary: lazy(() => import('../screens/lessons/GlossaryScreen')),
  PracticePicker: lazy(() => import('../screens/study/PracticePickerScreen')),
  Practice: lazy(() => import('../screens/study/PracticeScreen')),
  Flashcards: lazy(() => import('../screens/study/FlashcardsScreen')),
  CardReview: lazy(() => import('../screens/study/CardReviewScreen')),
  Sprint: lazy(() => import('../screens/study/SprintScreen')),
  MockHub: lazy(() => import('../screens/mocks/MockHubScreen')),
  MockRunner: lazy(() => import('../screens/mocks/MockRunnerScreen')),
  MockResult: lazy(() => import('../screens/mocks/MockResultScreen')),
  MockReview: lazy(() => import('../screens/mocks/MockReviewScreen')),
  MasteryMap: lazy(() => import('../screens/readiness/MasteryMapScreen')),
  Readiness: lazy(() => import('../screens/readiness/ReadinessScreen')),
  ReviewHub: lazy(() => import('../screens/study/ReviewHubScreen')),
  ReviewRun: lazy(() => import('../screens/study/ReviewRunScreen')),
  MixUps: lazy(() => import('../screens/study/MixUpsScreen')),
  MixUpDrill: lazy(() => import('../screens/study/MixUpDrillScreen')),
  StudyPlan: lazy(() => import('../screens/coach/StudyPlanScreen')),
  Settings: lazy(() => import('../screens/settings/SettingsScreen')),
  SyncStatus: lazy(() => import('../screens/settings/SyncStatusScreen')),
};
