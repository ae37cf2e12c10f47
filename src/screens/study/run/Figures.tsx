import { StyleSheet } from 'react-native';
import { Card } from '../../../components/Card';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { space, useTextScale } from '../../../theme';

const NARROWEST_TILE = 84;

export function Figures({ figures }: { figures: { label: string; value: string | number }[] }) {
  const flexBasis = NARROWEST_TILE * useTextScale();
  return (
    <Row wrap role="list" align="stretch">
      {figures.map(({ label, value }) => (
        <Card key={label} accessible role="listitem" style={[styles.tile, { flexBasis }]}>
          <Text variant="title" center>
            {value}
          </Text>
          <Text variant="caption" color="secondary" center>
            {label}
          </Text>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({ tile: { flexGrow: 1, gap: 0, paddingHorizontal: space.xs } });
