import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { isRefusal } from '../../../core/refusal';
import { Callout } from '../../components/Callout';
import { Confirmation } from '../../components/Dialog';
import { deleteAccount } from '../../store/account';
import { useLatestPaidPeriod } from '../../store/billing';
import { useLearner } from '../../store/learner';
import { queryClient } from '../../store/queryClient';

export function DeleteAccountDialog({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const isPro = useLearner(state => state.plan === 'pro');
  const subscribed = !!useLatestPaidPeriod()?.period && isPro;
  const { mutate, isPending, error } = useMutation({ mutationFn: deleteAccount }, queryClient);
  return (
    <Confirmation
      visible
      danger
      icon={Trash}
      title={t('settings.deletion.title')}
      message={t('settings.deletion.message')}
      confirmLabel={t('settings.deletion.confirm')}
      busy={isPending}
      error={isRefusal(error, 'unreachable') ? t('settings.deletion.offline') : error?.message}
      onConfirm={mutate}
      onClose={onClose}
    >
      {subscribed && <Callout tone="warning" message={t('settings.deletion.subscription')} />}
    </Confirmation>
  );
}
