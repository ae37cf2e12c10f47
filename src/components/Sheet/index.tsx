import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { radius, space, useLargeText, useLayout } from '../../theme';
import { IconButton } from '../IconButton';
import { Overlay, type Dismissible } from '../Overlay';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';

interface SheetProps extends Dismissible {
  title: string;
  /** Fixed under the scrolling body. */
  actions?: ReactNode;
}

/** Rises from the foot of a phone, and is centered in a wide window. */
export function Sheet({ title, actions, children, ...overlay }: SheetProps) {
  const { t } = useTranslation();
  const { wide } = useLayout();
  const large = useLargeText();
  const { bottom } = useSafeAreaInsets();
  return (
    <Overlay
      {...overlay}
      label={title}
      place={wide ? 'center' : 'bottom'}
      style={wide ? styles.centered : [styles.risen, { paddingBottom: bottom }]}
    >
      <Row gap="xs" style={styles.head}>
        <Text variant={large ? 'section' : 'subtitle'} weight="bold" heading={2} grow>
          {title}
        </Text>
        <IconButton icon={X} label={t('common.close')} onPress={overlay.onClose} />
      </Row>
      <ScrollView
        tabIndex={0}
        keyboardShouldPersistTaps="handled"
        alwaysBounceVertical={false}
        contentContainerStyle={styles.body}
      >
        {children}
      </ScrollView>
      {!!actions && (
        <Stack gap="sm" style={styles.actions}>
          {actions}
        </Stack>
      )}
    </Overlay>
  );
}

const styles = StyleSheet.create({
  centered: { maxWidth: 500, padding: space.sm, borderRadius: radius.card },
  risen: { maxWidth: 600, borderTopLeftRadius: radius.bar, borderTopRightRadius: radius.bar },
  head: { padding: space.sm, paddingTop: space.row, paddingLeft: space.md },
  body: { gap: space.md, padding: space.md, paddingTop: space.sm },
  actions: { padding: space.md, paddingTop: space.sm },
});
