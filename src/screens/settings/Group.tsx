import type { PropsWithChildren } from 'react';
import { StyleSheet } from 'react-native';
import { Card } from '../../components/Card';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { space } from '../../theme';

export function Group({ title, children }: PropsWithChildren<{ title: string }>) {
  return (
    <Stack gap="sm" style={styles.group}>
      <Text variant="label" weight="semiBold" color="secondary" heading={2} style={styles.title}>
        {title}
      </Text>
      <Card>{children}</Card>
    </Stack>
  );
}

const styles = StyleSheet.create({
  group: { marginBottom: space.sm },
  title: { marginLeft: space.xs },
});
