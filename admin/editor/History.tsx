import { Box, Button, Divider, Stack, Typography } from '@mui/material';
import { useNotify, useTranslate } from 'react-admin';
import { useFormContext } from 'react-hook-form';
import { changedFields } from '../../core/editing/differences';
import type { SavedVersion } from '../../core/wire/admin';
import { formatTime } from '../components/formats';
import { Loaded } from '../components/Loaded';
import { useApi } from '../services/api';
import { Changes } from './Changes';
import { useApplyChanges } from './useApplyChanges';

export function History({ path }: { path: string }) {
  const t = useTranslate();
  const notify = useNotify();
  const { getValues } = useFormContext();
  const applyChanges = useApplyChanges();

  function restore({ item, version }: SavedVersion): void {
    applyChanges(changedFields(getValues(), item));
    notify('history.restored', { messageArgs: { version } });
  }

  return (
    <Loaded query={useApi<SavedVersion[]>(`${path}/versions`)}>
      {versions => (
        <Stack divider={<Divider />} sx={{ gap: 2 }}>
          {versions.map((saved, newer) => {
            const { version, action, item, editor, fromFiles, savedAt } = saved;
            const earlier = versions[newer + 1];
            return (
              <Stack key={version} sx={{ gap: 1 }}>
                <Stack direction="row" sx={{ alignItems: 'center', gap: 1 }}>
                  <Box sx={{ flex: 1, overflowWrap: 'anywhere' }}>
                    <Typography variant="h3" component="h2">
                      {t(`history.${action}`, { version })}
                    </Typography>
                    <Typography variant="body2" color="textSecondary">
                      {editor ?? t(fromFiles ? 'history.files' : 'history.formerEditor')} ·{' '}
                      {formatTime(savedAt)}
                    </Typography>
                  </Box>
                  {newer > 0 && (
                    <Button
                      variant="outlined"
                      aria-label={t('history.restoreVersion', { version })}
                      onClick={() => restore(saved)}
                    >
                      {t('history.restore')}
                    </Button>
                  )}
                </Stack>
                {earlier && <Changes changes={changedFields(earlier.item, item)} />}
              </Stack>
            );
          })}
        </Stack>
      )}
    </Loaded>
  );
}
