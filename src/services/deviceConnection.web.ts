import type { Connection } from './environment';

/** The browser's own events: in Chromium, NetInfo listens to another API and can miss a reconnection. */
export function deviceConnection(): Connection {
  return {
    watch(listener) {
      const watching = new AbortController();
      const report = () => listener(navigator.onLine);
      for (const change of ['online', 'offline'])
        window.addEventListener(change, report, { signal: watching.signal });
      report();
      return () => watching.abort();
    },
  };
}
