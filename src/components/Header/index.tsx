import type { PropsWithChildren, ReactNode } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { size, space, themedStyles } from '../../theme';
import { SearchField, type SearchFieldProps } from '../SearchField';
import { steadyFrame } from '../steadyFrame';
import { Text } from '../Text';
import { BackButton } from './BackButton';

interface HeaderProps extends PropsWithChildren {
  /** Words, or a control to stand in their place. */
  title: ReactNode;
  subtitle?: string;
  /** The address that Back leads to when there is no history. */
  parent?: string;
  /** Replaces the back button; `null` leaves the place empty. */
  left?: ReactNode;
  right?: ReactNode;
  search?: SearchFieldProps;
  broad?: boolean;
}

/** The band at the top of a page. Children, such as a progress bar, sit under the title. */
export const Header = steadyFrame(['title', 'left', 'right', 'children'], Band);

function Band({
  title,
  subtitle,
  parent,
  left = <BackButton parent={parent} />,
  right,
  search,
  broad,
  children,
}: HeaderProps) {
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const worded = typeof title === 'string';
  return (
    <View style={[styles.band, { paddingTop: top }]}>
      <View style={[styles.column, { maxWidth: broad ? size.broad : size.reading }]}>
        <View style={styles.bar}>
          <View style={styles.side}>{left}</View>
          <View style={styles.middle}>
            {worded ? (
              <Text variant="section" heading={1} center>
                {title}
              </Text>
            ) : (
              title
            )}
            {!!subtitle && (
              <Text variant="caption" color="secondary" center>
                {subtitle}
              </Text>
            )}
          </View>
          <View style={styles.side}>{right}</View>
        </View>
        {!!(search || children) && (
          <View style={styles.below}>
            {search && <SearchField {...search} />}
            {children}
          </View>
        )}
      </View>
    </View>
  );
}

const useStyles = themedStyles(colors => ({
  band: { backgroundColor: colors.band, borderBottomWidth: 1, borderColor: colors.track },
  column: { width: '100%', alignSelf: 'center' },
  bar: { minHeight: 56, flexDirection: 'row', alignItems: 'center', paddingHorizontal: space.sm },
  side: { minWidth: size.target, flexDirection: 'row', alignItems: 'center' },
  middle: { flex: 1, padding: space.xs },
  below: { gap: space.sm, paddingHorizontal: space.md, paddingBottom: space.row },
}));
