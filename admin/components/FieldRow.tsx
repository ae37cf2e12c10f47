import { Stack } from '@mui/material';
import type { PropsWithChildren } from 'react';

export const FieldRow = ({ children }: PropsWithChildren) => (
  <Stack direction={{ sm: 'row' }} sx={{ columnGap: 1.5, rowGap: 1, alignItems: { sm: 'start' } }}>
    {children}
  </Stack>
);
