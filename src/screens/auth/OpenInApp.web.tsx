import Smartphone from 'lucide-react-native/icons/smartphone';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';

/** A mail app often opens links in its own browser, even on a phone that has Celerate. */
export function OpenInApp({ token }: { token: string }) {
  const { t } = useTranslation();
  if (!matchMedia('(pointer: coarse)').matches) return null;
  return (
    <Button
      variant="outlined"
      icon={Smartphone}
      label={t('auth.opened.openApp')}
      onPress={() => location.assign(`celerate://sign-in?token=${token}`)}
    />
  );
}
