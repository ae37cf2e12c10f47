import { create } from 'zustand';

export type PaywallReason =
  'questions' | 'fullMocks' | 'coach' | 'studyPlan' | 'progress' | 'mockDetail' | 'upgrade';

interface PaywallState {
  reason: PaywallReason | null;
  /** The blocked action, run again after a purchase. */
  resume?: () => void;
}

export const usePaywall = create<PaywallState>(() => ({ reason: null }));

export const openPaywall = (reason: PaywallReason, resume?: () => void) =>
  usePaywall.setState({ reason, resume });
export const closePaywall = () => usePaywall.setState({ reason: null, resume: undefined });
