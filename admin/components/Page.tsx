import { Box, IconButton, Stack, Typography } from '@mui/material';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import type { ReactNode } from 'react';
import { useTranslate } from 'react-admin';
import { Link } from 'react-router-dom';

interface PageProps {
  title: string;
  lead?: ReactNode;
  /** The list that this page was opened from. */
  backTo?: string;
  actions?: ReactNode;
  children: ReactNode;
}

export function Page({ title, lead, backTo, actions, children }: PageProps) {
  const t = useTranslate();
  return (
    <Box sx={{ maxWidth: 1440, mx: 'auto', pb: 2 }}>
      <title>{t('common.pageTitle', { title })}</title>
      <Stack
        direction="row"
        sx={{ flexWrap: 'wrap', alignItems: 'center', gap: 1, pt: 2.5, pb: 2 }}
      >
        {backTo && (
          <IconButton
            component={Link}
            to={`/${backTo}`}
            color="primary"
            edge="start"
            aria-label={t('common.back', { list: t(`resources.${backTo}.name`) })}
          >
            <ArrowLeft />
          </IconButton>
        )}
        <Box sx={{ flex: '1 1 220px' }}>
          <Typography variant="h1" sx={{ overflowWrap: 'anywhere' }}>
            {title}
          </Typography>
          <Typography variant="body2" component="div">
            {lead}
          </Typography>
        </Box>
        <Stack direction="row" sx={{ flexWrap: 'wrap', gap: 1 }}>
          {actions}
        </Stack>
      </Stack>
      {children}
    </Box>
  );
}
