import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { IconButton } from '../components/IconButton';
import { Wordmark } from '../components/Logo';
import { Overlay, type Dismissible } from '../components/Overlay';
import { Row, Stack } from '../components/Stack';
import { space, useLargeText } from '../theme';
import { MenuBody, type MenuProps } from './MenuBody';

/** Choosing an item closes it. */
export function MenuDrawer({
  items,
  account,
  visible,
  onClose,
}: MenuProps & Omit<Dismissible, 'children'>) {
  const { t } = useTranslation();
  const maxWidth = useLargeText() ? 340 : 292;
  const closing = items.map(item => ({
    ...item,
    onPress() {
      onClose();
      item.onPress();
    },
  }));
  return (
    <Overlay
      visible={visible}
      onClose={onClose}
      label={t('common.menu')}
      place="left"
      style={{ maxWidth }}
    >
      <MenuBody items={closing} account={account}>
        <Row gap="xs" style={styles.head}>
          <Stack grow>
            <Wordmark />
          </Stack>
          <IconButton icon={X} label={t('common.close')} onPress={onClose} />
        </Row>
      </MenuBody>
    </Overlay>
  );
}

const styles = StyleSheet.create({
  head: { paddingLeft: space.sm, paddingVertical: space.xs },
});
