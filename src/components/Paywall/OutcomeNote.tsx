import { useTranslation } from 'react-i18next';
import type { BillingOutcome } from '../../store/billing';
import { Callout } from '../Callout';
import { isUnlocked } from './useCheckout';

const TONES: Partial<Record<BillingOutcome, 'info' | 'warning'>> = {
  canceled: 'info',
  nothingToRestore: 'info',
  unconfirmed: 'warning',
};

/** Why the last purchase or restore did not unlock Pro. */
export function OutcomeNote({ outcome }: { outcome?: BillingOutcome }) {
  const { t } = useTranslation();
  if (!outcome || isUnlocked(outcome)) return null;
  return <Callout tone={TONES[outcome] ?? 'danger'} message={t(`paywall.outcomes.${outcome}`)} />;
}
