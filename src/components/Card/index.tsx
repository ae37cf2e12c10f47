import { View, type ViewProps } from 'react-native';
import { brand, OnBright, radius, shadow, space, themedStyles } from '../../theme';
import { Gradient } from '../Gradient';
import { Touchable } from '../Touchable';

interface CardProps extends ViewProps {
  /** Makes the whole card one button, which may then hold no other control. */
  onPress?: () => void;
}

const CREAM = [
  { offset: 0, color: brand.cream },
  { offset: 1, color: brand.creamDeep },
];

export function Card({ onPress, style, ...rest }: CardProps) {
  const look = [useStyles().card, style];
  return onPress ? (
    <Touchable onPress={onPress} style={look} {...rest} />
  ) : (
    <View style={look} {...rest} />
  );
}

export function CreamCard({ children, style, ...rest }: CardProps) {
  return (
    <Card style={[useStyles().cream, style]} {...rest}>
      <Gradient stops={CREAM} diagonal />
      <OnBright>{children}</OnBright>
    </Card>
  );
}

const useStyles = themedStyles(colors => ({
  card: {
    gap: space.row,
    padding: space.md,
    borderRadius: radius.card,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
    boxShadow: shadow.card,
  },
  cream: { overflow: 'hidden', borderColor: colors.gold, backgroundColor: colors.cream },
}));
