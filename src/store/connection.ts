import { create } from 'zustand';

interface ConnectionState {
  /** What the device says. */
  connected: boolean;
  /** Whether the last sync got an answer. One bar of signal can be connected and still reach nothing. */
  reachable: boolean;
}

export const useConnection = create<ConnectionState>(() => ({ connected: true, reachable: true }));

export const useOnline = () => useConnection(state => state.connected && state.reachable);

export function onReconnect(listener: () => void): () => void {
  return useConnection.subscribe((state, before) => {
    if (state.connected && !before.connected) listener();
  });
}
