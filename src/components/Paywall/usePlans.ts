import { useQuery } from '@tanstack/react-query';
import { useState } from 'react';
import { loadPlans } from '../../store/billing';
import { queryClient } from '../../store/queryClient';

/** The store's plans and the one that is picked: at first, the first. */
export function usePlans(enabled: boolean) {
  const query = useQuery({ queryKey: ['plans'], queryFn: loadPlans, enabled }, queryClient);
  const [chosenId, choose] = useState<string>();
  const all = query.data ?? [];
  return {
    all,
    chosen: all.find(plan => plan.id === chosenId) ?? all[0],
    choose,
    loading: query.isFetching,
    reload: () => void query.refetch(),
  };
}
