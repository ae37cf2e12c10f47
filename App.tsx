import './src/i18n';
import { useEffect } from 'react';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';
import { ErrorBoundary } from './src/components/ErrorBoundary';
import { KeyboardProvider } from './src/components/Keyboard';
import { NoticeHost } from './src/components/Notices';
import { onDemand } from './src/navigation/onDemand';
import type { Environment } from './src/services/environment';
import { launch, useLaunch } from './src/store/launch';
import { useSession } from './src/store/session';
import { ThemeProvider } from './src/theme';

// Nothing is drawn over the launch screen until the first real one, which any frame would delay.
const SignInFlow = onDemand(() => import('./src/navigation/SignInFlow'), null);
const LearnerApp = onDemand(() => import('./src/navigation/LearnerApp'), null);

interface AppProps {
  environment: Environment;
}

export function App({ environment }: AppProps) {
  return (
    <SafeAreaProvider initialMetrics={initialWindowMetrics}>
      <ThemeProvider>
        <ErrorBoundary>
          <KeyboardProvider>
            <Stage environment={environment} />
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
  if (!ready) return null;
  return account && linkToken === null ? (
    <LearnerApp key={account.userId} userId={account.userId} />
  ) : (
    <SignInFlow />
  );
}
