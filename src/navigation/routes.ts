import type { NavigatorScreenParams, PathConfigMap, RouteProp } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';
import type { Scope } from '../../core/content/catalog';

export type TabParams = {
  Home: undefined;
  Lessons: undefined;
  Study: undefined;
  /** With `reminderDate`, that day's question. With `questionId` alone, a question to explain. */
  Coach: { questionId?: string; chosenId?: string; reminderDate?: string } | undefined;
  Progress: undefined;
};

export type LearnerParams = {
  Tabs: NavigatorScreenParams<TabParams> | undefined;
  Onboarding: undefined;
  StarterResult: { mockId: string };
  DailyTen: undefined;
  Lesson: { lessonId: string };
  Glossary: undefined;
  PracticePicker: undefined;
  Practice: Scope | undefined;
  Flashcards: undefined;
  CardReview: Scope | undefined;
  Sprint: undefined;
  MockHub: undefined;
  MockRunner: { mockId: string };
  MockResult: { mockId: string };
  MockReview: { mockId: string };
  MasteryMap: undefined;
  Readiness: undefined;
  ReviewHub: undefined;
  ReviewRun: { from: string; mockId?: string };
  MixUps: undefined;
  MixUpDrill: { firstId: string; secondId: string };
  StudyPlan: undefined;
  Settings: undefined;
  SyncStatus: undefined;
};

export type SignInParams = {
  Welcome: undefined;
  LinkSent: undefined;
  LinkOpened: undefined;
};

type AllParams = LearnerParams & SignInParams;

export interface ScreenProps<Name extends keyof (AllParams & TabParams)> {
  route: RouteProp<AllParams & TabParams, Name>;
  navigation: NativeStackNavigationProp<AllParams>;
}

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- how React Navigation learns the routes
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends AllParams {}
  }
}

/** No address here may begin like an API route: hence /exams and /ask, not /mocks and /coach. */
export const LEARNER_PATHS: PathConfigMap<LearnerParams> = {
  Tabs: {
    screens: { Home: '', Lessons: 'lessons', Study: 'study', Coach: 'ask', Progress: 'progress' },
  },
  Onboarding: 'start',
  StarterResult: 'start/result/:mockId',
  DailyTen: 'daily',
  Lesson: 'lessons/:lessonId',
  Glossary: 'glossary',
  PracticePicker: 'practice',
  Practice: 'practice/run',
  Flashcards: 'cards',
  CardReview: 'cards/review',
  Sprint: 'sprint',
  MockHub: 'exams',
  MockRunner: 'exams/:mockId',
  MockResult: 'exams/:mockId/result',
  MockReview: 'exams/:mockId/review',
  MasteryMap: 'mastery',
  Readiness: 'readiness',
  ReviewHub: 'review',
  ReviewRun: 'review/:from',
  MixUps: 'mix-ups',
  MixUpDrill: 'mix-ups/:firstId/:secondId',
  StudyPlan: 'plan',
  Settings: 'settings',
  SyncStatus: 'settings/sync',
};

export const SIGN_IN_PATHS: PathConfigMap<SignInParams> = {
  Welcome: 'welcome',
  LinkSent: 'welcome/sent',
  LinkOpened: 'sign-in',
};
