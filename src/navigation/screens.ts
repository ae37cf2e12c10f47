import type { ComponentType } from 'react';
import HomeScreen from '../screens/home/HomeScreen';
import { onDemand } from './onDemand';
import type { LearnerParams, ScreenProps, TabParams } from './routes';

type Screens<Names extends keyof (LearnerParams & TabParams)> = {
  [Name in Names]: ComponentType<ScreenProps<Name>>;
};

export const TAB_SCREENS: Screens<keyof TabParams> = {
  Home: HomeScreen,
  Lessons: onDemand(() => import('../screens/lessons/LessonsScreen')),
  Study: onDemand(() => import('../screens/study/StudyScreen')),
  Coach: onDemand(() => import('../screens/coach/CoachScreen')),
  Progress: onDemand(() => import('../screens/readiness/ProgressScreen')),
};

export const DETAIL_SCREENS: Screens<Exclude<keyof LearnerParams, 'Tabs'>> = {
  Onboarding: onDemand(() => import('../screens/onboarding/OnboardingScreen')),
  StarterResult: onDemand(() => import('../screens/onboarding/StarterResultScreen')),
  DailyTen: onDemand(() => import('../screens/study/DailyTenScreen')),
  Lesson: onDemand(() => import('../screens/lessons/LessonScreen')),
  Glossary: onDemand(() => import('../screens/lessons/GlossaryScreen')),
  PracticePicker: onDemand(() => import('../screens/study/PracticePickerScreen')),
  Practice: onDemand(() => import('../screens/study/PracticeScreen')),
  Flashcards: onDemand(() => import('../screens/study/FlashcardsScreen')),
  CardReview: onDemand(() => import('../screens/study/CardReviewScreen')),
  Sprint: onDemand(() => import('../screens/study/SprintScreen')),
  MockHub: onDemand(() => import('../screens/mocks/MockHubScreen')),
  MockRunner: onDemand(() => import('../screens/mocks/MockRunnerScreen')),
  MockResult: onDemand(() => import('../screens/mocks/MockResultScreen')),
  MockReview: onDemand(() => import('../screens/mocks/MockReviewScreen')),
  MasteryMap: onDemand(() => import('../screens/readiness/MasteryMapScreen')),
  Readiness: onDemand(() => import('../screens/readiness/ReadinessScreen')),
  ReviewHub: onDemand(() => import('../screens/study/ReviewHubScreen')),
  ReviewRun: onDemand(() => import('../screens/study/ReviewRunScreen')),
  MixUps: onDemand(() => import('../screens/study/MixUpsScreen')),
  MixUpDrill: onDemand(() => import('../screens/study/MixUpDrillScreen')),
  StudyPlan: onDemand(() => import('../screens/coach/StudyPlanScreen')),
  Settings: onDemand(() => import('../screens/settings/SettingsScreen')),
  SyncStatus: onDemand(() => import('../screens/settings/SyncStatusScreen')),
};
