import { useMutation } from '@tanstack/react-query';
import Trash from 'lucide-react-native/icons/trash';
import { useTranslation } from 'react-i18next';
import { Confirmation } from '../../../components/Dialog';
import { announce } from '../../../hooks/announce';
import { deleteCoachMessage } from '../../../store/coach';
import { queryClient } from '../../../store/queryClient';

export function DeleteDialog({ messageId, onClose }: { messageId: string; onClose(): void }) {
  const { t } = useTranslation();
  const deletion = useMutation(
    {
      mutationFn: deleteCoachMessage,
      onSuccess() {
        onClose();
        announce(t('coach.delete.done'));
      },
    },
    queryClient,
  );
  return (
    <Confirmation
      visible
      danger
      icon={Trash}
      title={t('coach.delete.title')}
      message={t('coach.delete.message')}
      confirmLabel={t('coach.delete.confirm')}
      busy={deletion.isPending}
      error={deletion.error?.message}
      onConfirm={() => deletion.mutate(messageId)}
      onClose={onClose}
    />
  );
}
