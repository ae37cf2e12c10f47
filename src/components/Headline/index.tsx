import { StyleSheet } from 'react-native';
import { Stack } from '../Stack';
import { Text } from '../Text';

/** A centered title over one quiet line. */
export function Headline({ title, message }: { title: string; message?: string }) {
  return (
    <Stack gap="sm" style={styles.words}>
      <Text variant="subtitle" weight="bold" heading={2} center>
        {title}
      </Text>
      {!!message && (
        <Text color="secondary" center>
          {message}
        </Text>
      )}
    </Stack>
  );
}

const styles = StyleSheet.create({ words: { alignSelf: 'stretch' } });
