import { Box, Button, Chip, Divider, Stack, Typography } from '@mui/material';
import BookA from 'lucide-react-native/icons/book-a';
import BookOpen from 'lucide-react-native/icons/book-open';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import Flag from 'lucide-react-native/icons/flag';
import Layers from 'lucide-react-native/icons/layers';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import ListChecks from 'lucide-react-native/icons/list-checks';
import ListTree from 'lucide-react-native/icons/list-tree';
import LogOut from 'lucide-react-native/icons/log-out';
import Scale from 'lucide-react-native/icons/scale';
import SunMoon from 'lucide-react-native/icons/sun-moon';
import Users from 'lucide-react-native/icons/users';
import { useGetList, useTheme, useTranslate } from 'react-admin';
import { NavLink } from 'react-router-dom';
import { Wordmark } from '../../src/components/Logo';
import { useShowFailure } from '../components/useShowFailure';
import { signOut, useSession } from '../services/session';

const GROUPS = [
  {
    questions: ListChecks,
    lessons: BookOpen,
    flashcards: Layers,
    glossary: BookA,
    tasks: ListTree,
    weights: Scale,
  },
  { reports: Flag, statistics: ChartColumn, coverage: LayoutGrid, learners: Users },
];

const ROW = {
  justifyContent: 'flex-start',
  textAlign: 'start',
  gap: 0.5,
  borderRadius: 1.5,
  '&.active': { bgcolor: 'primary.main', color: 'primary.contrastText' },
};

export function Rail() {
  const t = useTranslate();
  const showFailure = useShowFailure();
  const email = useSession(session => session.account?.email);
  const [mode, setMode] = useTheme();
  const otherMode = mode === 'dark' ? 'light' : 'dark';
  const { total: openReports } = useGetList('reports', {
    filter: { status: 'open' },
    pagination: { page: 1, perPage: 1 },
  });

  return (
    <Stack component="nav" aria-label={t('rail.menu')} sx={{ flex: 1, p: 1.5, gap: 1 }}>
      <Box sx={{ p: 1 }}>
        <Wordmark />
      </Box>
      <Stack divider={<Divider />} sx={{ flex: 1, gap: 1 }}>
        {GROUPS.map((group, place) => (
          <Stack key={place}>
            {Object.entries(group).map(([name, Icon]) => (
              <Button
                key={name}
                component={NavLink}
                to={`/${name}`}
                startIcon={<Icon size={20} />}
                sx={ROW}
              >
                {t(`resources.${name}.name`)}
                {name === 'reports' && !!openReports && (
                  <Chip
                    component="span"
                    size="small"
                    color="secondary"
                    label={openReports}
                    sx={{ ml: 'auto' }}
                  />
                )}
              </Button>
            ))}
          </Stack>
        ))}
      </Stack>
      <Stack>
        <Typography
          variant="caption"
          color="textSecondary"
          sx={{ p: 1.5, overflowWrap: 'anywhere' }}
        >
          {email}
        </Typography>
        <Button startIcon={<SunMoon size={20} />} onClick={() => setMode(otherMode)} sx={ROW}>
          {t(`rail.${otherMode}`)}
        </Button>
        <Button
          startIcon={<LogOut size={20} />}
          onClick={() => signOut().catch(showFailure)}
          sx={ROW}
        >
          {t('signIn.signOut')}
        </Button>
      </Stack>
    </Stack>
  );
}
