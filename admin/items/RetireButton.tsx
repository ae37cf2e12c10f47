import { Button } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import Archive from 'lucide-react-native/icons/archive';
import { useState } from 'react';
import { useNotify, useRefresh, useTranslate } from 'react-admin';
import type { ItemRecord } from '../../core/wire/admin';
import { ConfirmDialog } from '../components/ConfirmDialog';
import { retireItem } from '../services/api';

interface RetireButtonProps {
  path: string;
  version: number;
  onRetired(record: ItemRecord): void;
}

export function RetireButton({ path, version, onRetired }: RetireButtonProps) {
  const t = useTranslate();
  const notify = useNotify();
  const refresh = useRefresh();
  const [asking, setAsking] = useState(false);
  const { mutate, isPending, error, reset } = useMutation({
    mutationFn: () => retireItem(path, version),
    onSuccess(record) {
      notify('editor.saved.retire');
      onRetired(record);
      refresh();
    },
  });

  function close(): void {
    setAsking(false);
    reset();
  }

  return (
    <>
      <Button startIcon={<Archive size={18} />} onClick={() => setAsking(true)}>
        {t('editor.retire')}
      </Button>
      {asking && (
        <ConfirmDialog
          title={t('editor.retireTitle')}
          confirm={t('editor.retire')}
          busy={isPending}
          error={error}
          onConfirm={() => mutate()}
          onClose={close}
        >
          {t('editor.retireLead')}
        </ConfirmDialog>
      )}
    </>
  );
}
