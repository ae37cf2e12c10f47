import { noop } from 'es-toolkit';
import { Linking } from 'react-native';
import { create } from 'zustand';
import type { Environment } from '../services/environment';
import { KEYS } from '../services/storage/keys';
import { useThemeChoice, type ThemeChoice } from '../theme';
import { onReconnect, useConnection } from './connection';
import { documents, setEnvironment } from './environment';
import { onForeground } from './foreground';
import { deliverSignOut, restoreMailedLink, restoreSession, useSession } from './session';

export const useLaunch = create<{ ready: boolean; failure?: unknown }>(() => ({ ready: false }));

function noticeSignInLink(url: string | null): void {
  const [, linkToken] = /\/sign-in\/?\?(?:.*&)?token=([\w-]*)/.exec(url ?? '') ?? [];
  if (linkToken !== undefined) useSession.setState({ linkToken });
}

async function restoreTheme(): Promise<void> {
  const choice = await documents().read<ThemeChoice>(KEYS.theme);
  if (choice) useThemeChoice.setState({ choice });
}

/** Connects the stores to the outside world; returns the way to disconnect them. */
export function launch(environment: Environment): () => void {
  setEnvironment(environment);
  Promise.all([
    restoreSession(),
    restoreMailedLink(),
    restoreTheme(),
    Linking.getInitialURL().then(noticeSignInLink),
  ]).then(
    () => useLaunch.setState({ ready: true }),
    failure => useLaunch.setState({ failure }),
  );

  const finishSignOut = () => deliverSignOut().catch(noop);
  finishSignOut();
  const links = Linking.addEventListener('url', ({ url }) => noticeSignInLink(url));
  const stops = [
    () => links.remove(),
    environment.connection.watch(connected => useConnection.setState({ connected })),
    onReconnect(finishSignOut),
    onForeground(() => restoreSession().then(finishSignOut, noop)),
    useThemeChoice.subscribe(({ choice }) => documents().write(KEYS.theme, choice).catch(noop)),
  ];
  return () => {
    for (const stop of stops) stop();
    useLaunch.setState({ ready: false, failure: undefined });
  };
}
