import { noop } from 'es-toolkit';
import { createRoot } from 'react-dom/client';
import { App } from '../App';
import type { Environment } from '../src/services/environment';
import { keepShellOffline } from './offlineShell';

export function mount(environment: Environment): void {
  const root = document.getElementById('root');
  if (!root) throw new Error('The page has no #root');
  // While storage is read, so that the first screen is laid out once and in its own type.
  document.fonts.forEach(font => font.load().catch(noop));
  createRoot(root).render(<App environment={environment} />);
  keepShellOffline();
}
