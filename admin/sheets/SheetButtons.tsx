import { Button, type ButtonProps } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import Upload from 'lucide-react-native/icons/upload';
import { downloadCSV, useListContext, useTranslate } from 'react-admin';
import { Link } from 'react-router-dom';
import type { SheetKind } from '../../core/wire/admin';
import { useShowFailure } from '../components/useShowFailure';
import { fetchSheet } from '../services/api';

export function DownloadButton({
  sheet,
  filter,
  ...button
}: { sheet: string; filter?: object } & ButtonProps) {
  const { mutate, isPending } = useMutation({
    mutationFn: () => fetchSheet(sheet, filter),
    onSuccess: text => downloadCSV(text, `celerate-${sheet.replace('/', '-')}`),
    onError: useShowFailure(),
  });
  return (
    <Button
      {...button}
      startIcon={<Download size={18} />}
      loading={isPending}
      onClick={() => mutate()}
    />
  );
}

export function SheetButtons({ kind }: { kind: SheetKind }) {
  const t = useTranslate();
  return (
    <>
      <Button component={Link} to="import" startIcon={<Upload size={18} />}>
        {t('sheet.import')}
      </Button>
      <DownloadButton sheet={kind} filter={useListContext().filterValues}>
        {t('sheet.export')}
      </DownloadButton>
    </>
  );
}
