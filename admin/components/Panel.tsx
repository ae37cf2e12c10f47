import { Card, Typography } from '@mui/material';
import type { PropsWithChildren } from 'react';

export function Panel({ title, children }: PropsWithChildren<{ title?: string }>) {
  return (
    <Card
      component="section"
      aria-label={title}
      sx={{ display: 'flex', flexDirection: 'column', gap: 1.5, p: 2.5 }}
    >
      {title && <Typography variant="h2">{title}</Typography>}
      {children}
    </Card>
  );
}
