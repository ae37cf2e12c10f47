import { Box, Card, Stack, Tab, Tabs } from '@mui/material';
import { useState, type ComponentProps, type ReactNode } from 'react';
import { useTranslate } from 'react-admin';
import { Page } from '../components/Page';
import { History } from './History';
import { RecordForm } from './RecordForm';
import { SaveBar } from './SaveBar';
import type { SaveTarget, Versioned } from './useSave';

/** The preview is as wide as a phone. */
const COLUMNS = { xs: 'minmax(0, 1fr)', lg: 'minmax(0, 1fr) 400px' };

interface EditorPageProps<Saved> extends SaveTarget<Saved> {
  heading: Omit<ComponentProps<typeof Page>, 'children'>;
  draftable?: boolean;
  /** The tabs beside the fields, by their name under `tabs` in words/. */
  asides?: Record<string, ReactNode>;
  children: ReactNode;
}

/** Fields, their save bar and their history. */
export function EditorPage<Saved extends Versioned>({
  heading,
  asides,
  children,
  ...target
}: EditorPageProps<Saved>) {
  const t = useTranslate();
  const [shown, setShown] = useState(0);
  const { path, record } = target;
  const tabs = Object.entries({
    ...asides,
    ...(record.version ? { history: <History path={path} /> } : {}),
  });
  const [shownName, aside] = tabs[shown] ?? [];

  return (
    <RecordForm key={record.id} record={record}>
      <Page {...heading}>
        <Box sx={{ display: 'grid', gridTemplateColumns: COLUMNS, gap: 2, alignItems: 'start' }}>
          <Stack sx={{ gap: 2, '& :is(input, textarea)': { scrollMarginBlock: 200 } }}>
            {children}
            <SaveBar {...target} />
          </Stack>
          <Card
            sx={{
              position: 'sticky',
              top: 16,
              display: 'flex',
              flexDirection: 'column',
              maxHeight: { lg: 'calc(100vh - 32px)' },
            }}
          >
            <Tabs
              value={shown}
              onChange={(_, place: number) => setShown(place)}
              variant="fullWidth"
              sx={{ borderBottom: 1, borderColor: 'divider' }}
            >
              {tabs.map(([name]) => (
                <Tab key={name} label={t(`tabs.${name}`)} />
              ))}
            </Tabs>
            <Box
              role="tabpanel"
              tabIndex={0}
              aria-label={t(`tabs.${shownName}`)}
              sx={{ p: 2, overflow: 'auto' }}
            >
              {aside}
            </Box>
          </Card>
        </Box>
      </Page>
    </RecordForm>
  );
}
