import './src/i18n';
import { lazy, Suspense, useEffect } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { KeyboardProvider } from './src/components/Keyboard';
import { NoticeHost } from './src/components/Notices';
import { Opening } from './src/navigation/Opening';
import type { Environment } from './src/services/environment';
import { launch, useLaunch } from './src/store/launch';
import { useSession } from './src/store/session';
import { ThemeProvider } from './src/theme';

const SignInFlow = lazy(() => import('./src/navigation/SignInFlow'));
const LearnerApp = lazy(() => import('./src/navigation/LearnerApp'));

interface AppProps {
  environment: Environment;
}

export function App({ environment }: AppProps) {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ThemeProvider>
        <ErrorBoundary>
          <KeyboardProvider>
            <Suspense fallback={<Opening />}>
              <Stage environment={environment} />
            </Suspense>
            <NoticeHost />
          </KeyboardProvider>
        </ErrorBoundary>
      </ThemeProvider>
    </SafeAreaProvider>
  );
}

function Stage({ environment }: AppProps) {
  useEffect(() => launch(environment), [environment]);
  const { ready, failure } = useLaunch();
  const { account, linkToken } = useSession();
  if (failure) throw failure;
  if (!ready) return <Opening />;
  return account && linkToken === null ? (
    <LearnerApp key={account.userId} userId={account.userId} />
  ) : (
    <SignInFlow />
  );
}
