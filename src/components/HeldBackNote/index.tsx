import Hourglass from 'lucide-react-native/icons/hourglass';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Icon } from '../Icon';
import { Row } from '../Stack';
import { Text } from '../Text';

/** Stands where a key of an open mock would show. Unlike a Callout it is not read out: a page may hold many. */
export function HeldBackNote({ message }: { message?: string }) {
  const { t } = useTranslation();
  return (
    <Row gap="sm" align="flex-start">
      <Icon icon={Hourglass} color="secondary" />
      <Text variant="small" color="secondary" style={styles.words}>
        {message ?? t('question.heldBack')}
      </Text>
    </Row>
  );
}

const styles = StyleSheet.create({ words: { flexShrink: 1 } });
