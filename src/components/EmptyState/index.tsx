import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { PropsWithChildren, ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Button, type ButtonProps } from '../Button';
import { Drawing, type DrawingName } from '../Drawing';
import { Headline } from '../Headline';
import { IconDisc } from '../Icon';
import { Stack } from '../Stack';

interface EmptyStateProps extends PropsWithChildren {
  drawing: DrawingName | ReactElement;
  title: string;
  message?: string;
  action?: ButtonProps;
}

export function EmptyState({ drawing, title, message, action, children }: EmptyStateProps) {
  return (
    <Stack gap="md" align="center" justify="center" style={styles.state}>
      {typeof drawing === 'string' ? <Drawing name={drawing} /> : drawing}
      <Headline title={title} message={message} />
      {action && <Button style={styles.action} {...action} />}
      {children}
    </Stack>
  );
}

interface SetbackProps {
  title?: string;
  message?: string;
  onRetry?: () => void;
}

export function ErrorState({
  title,
  message,
  onRetry,
  drawing = 'mishap',
}: SetbackProps & Partial<Pick<EmptyStateProps, 'drawing'>>) {
  const { t } = useTranslation();
  return (
    <EmptyState
      drawing={drawing}
      title={title ?? t('common.error.title')}
      message={message ?? t('common.error.message')}
      action={onRetry && { label: t('common.retry'), onPress: onRetry }}
    />
  );
}

export function NeedsConnection({ title, message, onRetry }: SetbackProps) {
  const { t } = useTranslation();
  return (
    <ErrorState
      drawing={<IconDisc icon={WifiOff} size={96} />}
      title={title ?? t('common.offline.title')}
      message={message ?? t('common.offline.message')}
      onRetry={onRetry}
    />
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    width: '100%',
    maxWidth: 400,
    alignSelf: 'center',
    paddingVertical: space.lg,
    paddingHorizontal: space.md,
  },
  action: { minWidth: 200, maxWidth: '100%', marginTop: space.sm },
});
