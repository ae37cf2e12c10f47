import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import Svg from 'react-native-svg';
import { space } from '../../theme';
import { Row } from '../Stack';
import { Text } from '../Text';

export const SWATCH = { width: 26, height: 16 };

interface Entry {
  name: string;
  swatch: ReactNode;
  width?: number;
}

export function Legend({ entries }: { entries: readonly Entry[] }) {
  if (!entries.length) return null;
  return (
    <Row wrap justify="center" style={styles.legend}>
      {entries.map(({ name, swatch, width = SWATCH.width }, index) => (
        <Row key={index} gap="xs">
          <Svg width={width} height={SWATCH.height}>
            {swatch}
          </Svg>
          <Text variant="caption">{name}</Text>
        </Row>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  legend: { alignSelf: 'stretch', rowGap: space.xs, marginTop: space.sm },
});
