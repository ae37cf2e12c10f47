import { Alert, Button, Skeleton } from '@mui/material';
import type { ReactNode } from 'react';
import { useTranslate } from 'react-admin';

interface Request {
  error: Error | null;
  refetch(): unknown;
}

/** Stands in for data that is on its way, or that failed to come. */
export function Awaited({ query: { error, refetch } }: { query: Request }) {
  const t = useTranslate();
  return error ? (
    <Alert
      severity="error"
      sx={{ alignItems: 'center' }}
      action={<Button onClick={() => refetch()}>{t('common.retry')}</Button>}
    >
      {error.message}
    </Alert>
  ) : (
    <Skeleton
      role="progressbar"
      aria-label={t('ra.page.loading')}
      variant="rounded"
      animation={false}
      height={240}
    />
  );
}

interface LoadedProps<Data> {
  query: Request & { data: Data | undefined };
  children(data: Data): ReactNode;
}

export function Loaded<Data>({ query, children }: LoadedProps<Data>) {
  return query.data === undefined ? <Awaited query={query} /> : children(query.data);
}
