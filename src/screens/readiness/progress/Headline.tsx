import { View } from 'react-native';
import { Text } from '../../../components/Text';

export function Headline({ figure, caption }: { figure: string | number; caption: string }) {
  return (
    <View accessible>
      <Text variant="display">{figure}</Text>
      <Text variant="small" color="secondary">
        {caption}
      </Text>
    </View>
  );
}
