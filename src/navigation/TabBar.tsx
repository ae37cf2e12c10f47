import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, IconDisc } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { radius, shadow, size, space, themedStyles, useLayout, useTextScale } from '../theme';
import type { NavItem } from './NavItem';

const WIDEST_BAR = 480;
/** The five labels need this much. With less, the icons stand alone. */
const LABELED_BAR = 288;

/** Floats over the foot of a page, which leaves room for it with `tabs`. */
export function TabBar({ items }: { items: readonly NavItem[] }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  const width = Math.min(useLayout().width - 2 * space.md, WIDEST_BAR);
  const labeled = width >= LABELED_BAR * useTextScale();
  return (
    <View role="navigation" style={[styles.dock, { bottom: Math.max(bottom, space.md) }]}>
      <View role="tablist" style={styles.bar}>
        {items.map(({ label, icon, onPress, active = false }) => (
          <Touchable
            key={label}
            role="tab"
            aria-label={label}
            aria-selected={active}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={label}
            onPress={onPress}
            style={styles.tab}
          >
            {active ? (
              <IconDisc icon={icon} tone="main" size={54} />
            ) : (
              <>
                <Icon icon={icon} size={labeled ? 24 : 30} />
                {labeled && <Text variant="caption">{label}</Text>}
              </>
            )}
          </Touchable>
        ))}
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  dock: {
    position: 'absolute',
    left: space.md,
    right: space.md,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  bar: {
    flexDirection: 'row',
    width: '100%',
    maxWidth: WIDEST_BAR,
    height: size.tabBar,
    paddingHorizontal: space.xs,
    boxShadow: shadow.floating,
    borderRadius: radius.bar,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  tab: {
    flex: 1,
    gap: space.xs,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.bar,
  },
}));
