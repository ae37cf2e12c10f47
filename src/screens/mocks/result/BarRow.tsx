import { StyleSheet } from 'react-native';
import { ProgressBar } from '../../../components/Progress';
import { Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import type { ColorName } from '../../../theme';

interface BarRowProps {
  label: string;
  /** The value in words. */
  figure: string;
  value: number;
  max: number;
  color?: ColorName;
}

export function BarRow({ figure, ...bar }: BarRowProps) {
  return (
    <Stack role="listitem" gap="xs">
      <Row align="flex-end">
        <Text variant="label" grow>
          {bar.label}
        </Text>
        <Text variant="label" weight="bold" style={styles.figure}>
          {figure}
        </Text>
      </Row>
      <ProgressBar {...bar} />
    </Stack>
  );
}

const styles = StyleSheet.create({ figure: { flexShrink: 0 } });
