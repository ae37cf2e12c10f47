import { Box, Button, Drawer, useMediaQuery } from '@mui/material';
import MenuIcon from 'lucide-react-native/icons/menu';
import { useState, type PropsWithChildren } from 'react';
import { useTranslate } from 'react-admin';
import { useLocation } from 'react-router-dom';
import { Rail } from './Rail';
import { useWash } from './useWash';

const RAIL = { width: 232, flexShrink: 0 };

export function Shell({ children }: PropsWithChildren) {
  const t = useTranslate();
  const { pathname } = useLocation();
  const wide = useMediaQuery(theme => theme.breakpoints.up('md'), { noSsr: true });
  const [menuOpen, setMenuOpen] = useState(false);
  const close = () => setMenuOpen(false);
  return (
    <Box sx={{ display: 'flex', height: '100%', background: useWash() }}>
      <Drawer
        variant={wide ? 'permanent' : 'temporary'}
        open={menuOpen}
        onClose={close}
        onClick={close}
        sx={RAIL}
        slotProps={{ paper: { sx: RAIL } }}
      >
        <Rail />
      </Drawer>
      <Box component="main" key={pathname} sx={{ flex: 1, overflow: 'auto', px: { xs: 2, md: 3 } }}>
        {!wide && (
          <Button
            startIcon={<MenuIcon size={20} />}
            onClick={() => setMenuOpen(true)}
            sx={{ mt: 1, ml: -1.5 }}
          >
            {t('rail.menu')}
          </Button>
        )}
        {children}
      </Box>
    </Box>
  );
}
