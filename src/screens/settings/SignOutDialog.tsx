import { useMutation } from '@tanstack/react-query';
import LogOut from 'lucide-react-native/icons/log-out';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { Confirmation } from '../../components/Dialog';
import { useUnsentLabel } from '../../hooks/useUnsentLabel';
import { signOut, syncNow } from '../../store/account';
import { useLearner } from '../../store/learner';
import { queryClient } from '../../store/queryClient';

/** Syncs as it opens, and warns for as long as anything is unsent. */
export function SignOutDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const unsent = useUnsentLabel();
  const stuck = useLearner(state => state.syncFailure !== null);
  const { mutate, isPending, error } = useMutation({ mutationFn: signOut }, queryClient);
  useEffect(syncNow, []);

  const words = unsent
    ? {
        title: t('settings.signOut.unsentTitle'),
        message: t(stuck ? 'settings.signOut.stuck' : 'settings.signOut.sending', { unsent }),
        confirmLabel: t('settings.signOut.discard'),
      }
    : {
        title: t('settings.signOut.title'),
        message: t('settings.signOut.safe'),
        confirmLabel: t('settings.signOut.action'),
      };
  return (
    <Confirmation
      visible
      {...words}
      icon={LogOut}
      danger={!!unsent}
      busy={isPending}
      error={error?.message}
      onConfirm={mutate}
      onClose={onClose}
    />
  );
}
