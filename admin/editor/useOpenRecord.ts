import { useQuery, useQueryClient } from '@tanstack/react-query';
import { call } from '../services/api';

/** The record in a form. It is never fetched again while open, which would wipe the editor's typing. */
export function useOpenRecord<Saved>(path: string) {
  const client = useQueryClient();
  const queryKey = ['open', path];
  const query = useQuery({
    queryKey,
    queryFn: () => call<Saved>(path),
    staleTime: 'static',
    gcTime: 0,
  });
  return { query, replace: (saved: Saved) => void client.setQueryData(queryKey, saved) };
}
