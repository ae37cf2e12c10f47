import { noop } from 'es-toolkit';
import { MINUTE } from '../core/time/dates';
import { useSession } from '../src/store/session';

const LAST_RELOAD = 'reloaded-at';

/** A screen's file is gone after a deploy. All progress is in storage, so a reload loses none. */
function reloadIntoNewVersion(): void {
  const canLoad = navigator.onLine || navigator.serviceWorker?.controller;
  const justTried = Date.now() - Number(sessionStorage.getItem(LAST_RELOAD)) < MINUTE;
  if (!canLoad || justTried) return;
  sessionStorage.setItem(LAST_RELOAD, String(Date.now()));
  location.reload();
}

/** Caches the app for offline use. An open tab keeps its version until it needs a file of the next. */
export function keepShellOffline(): void {
  // Only a build has a service worker.
  if (import.meta.env.PROD) navigator.serviceWorker?.register('/sw.js').catch(noop);
  window.addEventListener('vite:preloadError', reloadIntoNewVersion);

  // Otherwise a browser that is short of space may evict the outbox.
  useSession.subscribe(({ account }) => account && navigator.storage?.persist());
}
