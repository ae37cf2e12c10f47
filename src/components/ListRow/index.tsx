import type { LucideIcon } from 'lucide-react-native';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { radius, shadow, space, themedStyles, useLargeText, type Fill } from '../../theme';
import { Icon, IconDisc } from '../Icon';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface ListRowProps {
  title: string;
  hint?: string;
  /** Gives way to large text, so it must tell nothing that the words do not. */
  icon?: LucideIcon;
  tone?: Fill;
  /** A value or badge. It may be a control only when the row itself is not pressed. */
  right?: ReactNode;
  onPress?: () => void;
  /** No card of its own, for rows that share one. */
  plain?: boolean;
}

export function ListRow({ title, hint, icon, tone, right, onPress, plain }: ListRowProps) {
  const styles = useStyles();
  const large = useLargeText();
  const look = [styles.row, plain ? large && styles.apart : styles.card];
  const content = (
    <>
      {icon && !large && <IconDisc icon={icon} tone={tone} size={plain ? 36 : 48} />}
      <View style={styles.words}>
        <Text weight={plain ? 'medium' : 'semiBold'}>{title}</Text>
        {!!hint && (
          <Text variant="small" color="secondary">
            {hint}
          </Text>
        )}
        {large && !!right && <View style={styles.below}>{right}</View>}
      </View>
      {!large && right}
    </>
  );
  if (!onPress) return <View style={look}>{content}</View>;
  return (
    <Touchable onPress={onPress} style={look}>
      {content}
      <Icon icon={ChevronRight} color="secondary" />
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', gap: space.row },
  card: {
    paddingVertical: space.row,
    paddingHorizontal: space.md,
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    boxShadow: shadow.card,
  },
  apart: { paddingVertical: space.sm },
  below: { alignItems: 'flex-start', marginTop: space.xs },
  words: { flex: 1 },
}));
