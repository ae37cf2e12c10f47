import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { space } from '../../theme';
import { Row } from '../Stack';
import { Text } from '../Text';

export function SectionTitle({ title, right }: { title: string; right?: ReactNode }) {
  return (
    <Row style={styles.row}>
      <Text variant="section" heading={2} grow>
        {title}
      </Text>
      {right}
    </Row>
  );
}

const styles = StyleSheet.create({ row: { marginTop: space.sm } });
