import Menu from 'lucide-react-native/icons/menu';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { IconButton } from '../../components/IconButton';
import { usePageColumn } from '../../components/Page/usePageColumn';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useMenu } from '../../navigation/menu';
import { MenuDrawer } from '../../navigation/MenuDrawer';
import { space, useLayout } from '../../theme';
import { ExamSelector } from './ExamSelector';

export function TopBar() {
  const { t } = useTranslation();
  const { wide } = useLayout();
  const column = usePageColumn();
  const paddingTop = useSafeAreaInsets().top + (wide ? space.lg : space.row);
  return (
    <Row gap="sm" style={[column, styles.bar, { paddingTop }]}>
      <Text variant="display" heading={1} grow style={!wide && styles.spokenOnly}>
        {t('navigation.Home')}
      </Text>
      {!wide && <MenuButton />}
      <ExamSelector />
    </Row>
  );
}

function MenuButton() {
  const { t } = useTranslation();
  const menu = useMenu();
  const [open, setOpen] = useState(false);
  return (
    <>
      <IconButton icon={Menu} label={t('common.menu')} onPress={() => setOpen(true)} />
      <MenuDrawer {...menu} visible={open} onClose={() => setOpen(false)} />
    </>
  );
}

const styles = StyleSheet.create({
  bar: { paddingBottom: space.sm },
  spokenOnly: { position: 'absolute', width: 1, height: 1, overflow: 'hidden' },
});
