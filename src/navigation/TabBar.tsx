import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon, IconDisc } from '../components/Icon';
import { Text } from '../components/Text';
import { Touchable } from '../components/Touchable';
import { radius, shadow, size, space, themedStyles } from '../theme';
import type { NavItem } from './NavItem';

/** Floats over the foot of a page, which leaves room for it with `tabs`. */
export function TabBar({ items }: { items: readonly NavItem[] }) {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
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
                <Icon icon={icon} size={24} />
                <Text
                  variant="caption"
                  numberOfLines={1}
                  adjustsFontSizeToFit
                  maxFontSizeMultiplier={1.3}
                >
                  {label}
                </Text>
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
    maxWidth: 480,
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
