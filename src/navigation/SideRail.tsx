import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Wordmark } from '../components/Logo';
import { Stack } from '../components/Stack';
import { space, themedStyles, useLargeText } from '../theme';
import { MenuBody, type MenuProps } from './MenuBody';
import { MenuRow } from './MenuRow';
import type { NavItem } from './NavItem';

/** The tabs and the menu in one column. Put it in a row, before the navigator. */
export function SideRail({ tabs, ...menu }: MenuProps & { tabs: readonly NavItem[] }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const width = useLargeText() ? 340 : 260;
  return (
    <View role="navigation" aria-label={t('common.menu')} style={[styles.rail, { width }]}>
      <MenuBody {...menu}>
        <View style={styles.brand}>
          <Wordmark />
        </View>
        <Stack gap="xs" role="tablist" aria-orientation="vertical">
          {tabs.map(item => (
            <MenuRow key={item.label} tab {...item} />
          ))}
        </Stack>
      </MenuBody>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  rail: {
    borderRightWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  brand: { padding: space.sm },
}));
