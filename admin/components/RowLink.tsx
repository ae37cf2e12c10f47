import { Link, Typography } from '@mui/material';
import { useTranslate } from 'react-admin';
import { Link as RouterLink } from 'react-router-dom';
import { space } from '../../src/theme';

const TWO_LINES = {
  display: '-webkit-box',
  WebkitBoxOrient: 'vertical',
  WebkitLineClamp: 2,
  overflow: 'hidden',
  textOverflow: 'ellipsis',
};

/** A row's title, which is also how a keyboard opens the row. */
export function RowLink({ to, title, detail }: { to: string; title: string; detail?: string }) {
  const t = useTranslate();
  return (
    <>
      <Link
        component={RouterLink}
        to={to}
        variant="subtitle2"
        underline="hover"
        onClick={event => event.stopPropagation()}
        sx={{
          display: 'block',
          position: 'relative',
          // A full-size target that adds no height to the row.
          paddingBlock: `${space.row}px`,
          marginBlock: `-${space.row}px`,
          minWidth: '13em',
          overflowWrap: 'anywhere',
        }}
      >
        {title || t('common.untitled')}
      </Link>
      {detail && (
        <Typography
          variant="body2"
          color="textSecondary"
          sx={{ ...TWO_LINES, overflowWrap: 'anywhere' }}
        >
          {detail}
        </Typography>
      )}
    </>
  );
}
