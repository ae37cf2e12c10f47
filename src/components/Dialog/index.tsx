import type { LucideIcon } from 'lucide-react-native';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { radius, space, type Fill } from '../../theme';
import { Button } from '../Button';
import { Headline } from '../Headline';
import { IconDisc } from '../Icon';
import { InlineError } from '../InlineError';
import { Overlay, type Dismissible } from '../Overlay';
import { Row, Stack } from '../Stack';

interface DialogProps extends Dismissible {
  title: string;
  message?: string;
  icon?: LucideIcon;
  tone?: Fill;
}

export function Dialog({ title, message, icon, tone, children, ...overlay }: DialogProps) {
  return (
    <Overlay {...overlay} label={title} place="center" style={styles.dialog}>
      <ScrollView
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.content}
      >
        <Stack align="center">
          {icon && <IconDisc icon={icon} tone={tone} size={56} />}
          <Headline title={title} message={message} />
        </Stack>
        {children}
      </ScrollView>
    </Overlay>
  );
}

interface ConfirmationProps extends Omit<DialogProps, 'tone'> {
  confirmLabel: string;
  cancelLabel?: string;
  onConfirm: () => void;
  danger?: boolean;
  busy?: boolean;
  error?: string;
}

/** Cancel comes first, so it has the focus when the dialog opens. */
export function Confirmation({
  confirmLabel,
  cancelLabel,
  onConfirm,
  danger,
  busy,
  error,
  children,
  ...dialog
}: ConfirmationProps) {
  const { t } = useTranslation();
  return (
    <Dialog {...dialog} tone={danger ? 'danger' : 'gold'}>
      {children}
      {!!error && <InlineError message={error} />}
      <Row wrap style={styles.buttons}>
        <Button
          variant="outlined"
          label={cancelLabel ?? t('common.cancel')}
          onPress={dialog.onClose}
          style={styles.button}
        />
        <Button
          variant={danger ? 'danger' : 'main'}
          label={confirmLabel}
          onPress={onConfirm}
          busy={busy}
          style={styles.button}
        />
      </Row>
    </Dialog>
  );
}

const styles = StyleSheet.create({
  dialog: { maxWidth: 400, borderRadius: radius.card },
  content: { gap: space.md, padding: space.lg },
  buttons: { marginTop: space.sm },
  button: { flexGrow: 1, minWidth: '45%', maxWidth: '100%' },
});
