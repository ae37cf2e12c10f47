import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Divider } from '../components/Divider';
import { Row, Stack } from '../components/Stack';
import { SwitchRow } from '../components/SwitchRow';
import { Text } from '../components/Text';
import { brand, radius, size, space, useLargeText, useTheme, useThemeChoice } from '../theme';
import { MenuRow } from './MenuRow';
import type { NavItem } from './NavItem';

export interface MenuProps {
  items: readonly NavItem[];
  /** Who is signed in, such as their address over their track and plan. */
  account: { name: string; detail: string };
}

/** A long address wraps before its @, and not wherever the line runs out. */
const wrappable = (name: string) => name.replace('@', '\u200b@');

/** What the rail and the drawer share. Children come above the items. */
export function MenuBody({ items, account, children }: PropsWithChildren<MenuProps>) {
  const { t } = useTranslation();
  const { scheme } = useTheme();
  const setChoice = useThemeChoice(state => state.setChoice);
  const { top, bottom, left } = useSafeAreaInsets();
  const large = useLargeText();
  return (
    <ScrollView
      style={{ marginTop: top, marginBottom: bottom, marginLeft: left }}
      contentContainerStyle={styles.body}
    >
      {children}
      <Divider />
      <Stack gap="xs" style={styles.items}>
        {items.map(item => (
          <MenuRow key={item.label} {...item} />
        ))}
      </Stack>
      <Stack style={styles.foot}>
        <SwitchRow
          title={t('common.darkTheme')}
          value={scheme === 'dark'}
          onChange={dark => setChoice(dark ? 'dark' : 'light')}
        />
        <Divider />
        <Row>
          {!large && (
            <Stack aria-hidden align="center" justify="center" style={styles.initial}>
              <Text variant="section" color="onGold">
                {[...account.name][0]?.toUpperCase()}
              </Text>
            </Stack>
          )}
          <Stack gap="xs" grow>
            <Text variant="label" weight="semiBold">
              {wrappable(account.name)}
            </Text>
            <Text variant="caption" color="secondary">
              {account.detail}
            </Text>
          </Stack>
        </Row>
      </Stack>
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  body: { flexGrow: 1, gap: space.row, padding: space.row },
  items: { flexGrow: 1 },
  foot: { padding: space.sm },
  initial: {
    width: size.target,
    height: size.target,
    borderRadius: radius.round,
    backgroundColor: brand.gold,
  },
});
