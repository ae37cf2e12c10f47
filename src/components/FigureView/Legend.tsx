import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';
import { space } from '../../theme';
import { Row } from '../Stack';
import { Text } from '../Text';

export const SWATCH = { width: 26, height: 16 };

export function Legend({ entries }: { entries: readonly { name: string; swatch: ReactNode }[] }) {
  if (!entries.length) return null;
  return (
    <Row wrap justify="center" style={styles.legend}>
      {entries.map(({ name, swatch }, index) => (
        <Row key={index} gap="xs">
          <Svg {...SWATCH}>{swatch}</Svg>
          <Text variant="caption">{name}</Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { alignSelf: 'stretch', rowGap: space.xs, marginTop: space.sm },
});
