import { View, type ViewProps, type ViewStyle } from 'react-native';
import { space } from '../../theme';

interface StackProps extends ViewProps {
  gap?: keyof typeof space;
  align?: ViewStyle['alignItems'];
  justify?: ViewStyle['justifyContent'];
  grow?: boolean;
}

export function Stack({ gap = 'row', align, justify, grow, style, ...rest }: StackProps) {
  const layout = { gap: space[gap], alignItems: align, justifyContent: justify };
  return <View style={[layout, grow && { flex: 1 }, style]} {...rest} />;
}

export function Row({ wrap, style, ...rest }: StackProps & { wrap?: boolean }) {
  return (
    <Stack
      align="center"
      style={[{ flexDirection: 'row', flexWrap: wrap ? 'wrap' : 'nowrap' }, style]}
      {...rest}
    />
  );
}
