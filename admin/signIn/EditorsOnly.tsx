import { Box, Dialog } from '@mui/material';
import { useQuery } from '@tanstack/react-query';
import type { PropsWithChildren } from 'react';
import { useTranslate } from 'react-admin';
import { Loaded } from '../components/Loaded';
import { resumeSession, useSession } from '../services/session';
import { useWash } from '../shell/useWash';
import { LinkOpened, NotAnEditor, SignInForm } from './SignInSteps';

/** The server checks the role on every call; this only decides what to show. */
export function EditorsOnly({ children }: PropsWithChildren) {
  const t = useTranslate();
  const wash = useWash();
  const { account, lapsed, linkToken } = useSession();
  // Asked again on each return to this tab, since the mail's link signs in through another.
  const { error, refetch } = useQuery({
    queryKey: ['session'],
    queryFn: resumeSession,
    enabled: !linkToken && (!account || lapsed),
  });

  if (account?.editor && !linkToken) {
    return (
      <>
        {children}
        <Dialog
          open={lapsed}
          fullWidth
          maxWidth="xs"
          slotProps={{ paper: { 'aria-label': t('signIn.title') } }}
        >
          <SignInForm lead={t('signIn.lapsed')} />
        </Dialog>
      </>
    );
  }
  return (
    <Box
      component="main"
      sx={{ display: 'grid', height: '100%', overflow: 'auto', p: 2, background: wash }}
    >
      <Box sx={{ m: 'auto', width: '100%', maxWidth: 440 }}>
        {linkToken ? (
          <LinkOpened token={linkToken} />
        ) : (
          <Loaded query={{ data: account, error, refetch }}>
            {known =>
              known ? <NotAnEditor email={known.email} /> : <SignInForm lead={t('signIn.lead')} />
            }
          </Loaded>
        )}
      </Box>
    </Box>
  );
}
