import { useNotify } from 'react-admin';

export function useShowFailure(): (error: Error) => void {
  const notify = useNotify();
  return ({ message }) => notify('common.verbatim', { type: 'error', messageArgs: { message } });
}
