import { Alert, Button, Stack, Typography } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import Upload from 'lucide-react-native/icons/upload';
import { useRef, type ChangeEvent } from 'react';
import { useTranslate } from 'react-admin';
import { Link } from 'react-router-dom';
import { isRefusal } from '../../core/refusal';
import { SHEET_LIMITS, type ImportReport, type SheetKind } from '../../core/wire/admin';
import { Page } from '../components/Page';
import { Panel } from '../components/Panel';
import { importSheet, previewSheet } from '../services/api';
import { ImportSummary, RowTables } from './ImportSummary';
import { DownloadButton } from './SheetButtons';

const LIMITS = { megabytes: SHEET_LIMITS.bytes / 1e6, rows: SHEET_LIMITS.rows.toLocaleString() };
const changesIn = (report: ImportReport) => report.added + report.updated.length;

export function ImportPage({ kind }: { kind: SheetKind }) {
  const t = useTranslate();
  const picker = useRef<HTMLInputElement>(null);

  const preview = useMutation({
    async mutationFn(file: File) {
      if (file.size > SHEET_LIMITS.bytes) throw new Error(t('sheet.tooLarge', LIMITS));
      // Held as read, so that what is imported is what was previewed.
      const bytes = await file.arrayBuffer();
      return { name: file.name, bytes, report: await previewSheet(kind, bytes) };
    },
  });
  const previewed = preview.data;

  const commit = useMutation({
    mutationFn: ({ bytes, report }: NonNullable<typeof previewed>) =>
      importSheet(kind, bytes, report.fingerprint),
    onError(error, { bytes, name }) {
      if (isRefusal(error, 'stale_preview')) preview.mutate(new File([bytes], name));
    },
  });

  function choose({ target }: ChangeEvent<HTMLInputElement>): void {
    const [file] = target.files ?? [];
    // Lets the same file be chosen again once it is mended.
    target.value = '';
    if (!file) return;
    commit.reset();
    preview.mutate(file);
  }

  const failure = preview.error ?? commit.error;
  return (
    <Page title={t(`resources.${kind}.import`)} lead={t('sheet.lead')} backTo={kind}>
      <Stack sx={{ gap: 2 }}>
        <Panel>
          <Typography>{t('sheet.how')}</Typography>
          <Typography variant="body2" color="textSecondary">
            {t('sheet.limits', LIMITS)}
          </Typography>
          <Stack direction="row" sx={{ flexWrap: 'wrap', gap: 1 }}>
            <input ref={picker} type="file" accept=".csv,.tsv,.txt" hidden onChange={choose} />
            <Button
              variant={previewed ? 'outlined' : 'contained'}
              startIcon={<Upload size={18} />}
              loading={preview.isPending}
              disabled={commit.isPending}
              onClick={() => picker.current?.click()}
            >
              {t('sheet.choose')}
            </Button>
            <DownloadButton sheet={`${kind}/template`}>{t('sheet.template')}</DownloadButton>
          </Stack>
          {failure && <Alert severity="error">{failure.message}</Alert>}
        </Panel>
        {previewed && (
          <>
            <Panel title={previewed.name}>
              <ImportSummary report={previewed.report} />
              {commit.data ? (
                <Alert
                  severity="success"
                  sx={{ alignItems: 'center' }}
                  action={
                    <Button component={Link} to={`/${kind}?sort=savedAt&order=DESC&filter={}`}>
                      {t('sheet.see')}
                    </Button>
                  }
                >
                  {t('sheet.imported', { smart_count: changesIn(commit.data) })}
                </Alert>
              ) : changesIn(previewed.report) > 0 ? (
                <Button
                  variant="contained"
                  loading={commit.isPending}
                  onClick={() => commit.mutate(previewed)}
                  sx={{ alignSelf: 'start' }}
                >
                  {t('sheet.commit', { smart_count: changesIn(previewed.report) })}
                </Button>
              ) : (
                <Alert severity="info">{t('sheet.nothing')}</Alert>
              )}
            </Panel>
            <RowTables report={previewed.report} />
          </>
        )}
      </Stack>
    </Page>
  );
}
