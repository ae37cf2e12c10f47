import { Button } from '@mui/material';
import { useTranslate } from 'react-admin';
import { Link } from 'react-router-dom';
import { Page } from '../components/Page';

export function NotFound() {
  const t = useTranslate();
  return (
    <Page title={t('notFound.title')} lead={t('notFound.lead')}>
      <Button component={Link} to="/questions" variant="contained">
        {t('notFound.action')}
      </Button>
    </Page>
  );
}
