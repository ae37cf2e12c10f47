import CircleAlert from 'lucide-react-native/icons/circle-alert';
import { Announced } from '../Announced';
import { Icon } from '../Icon';
import { Row } from '../Stack';
import { Text } from '../Text';

export function InlineError({ message }: { message: string }) {
  return (
    <Announced message={message}>
      <Row gap="sm" align="flex-start">
        <Icon icon={CircleAlert} color="danger" size={18} />
        <Text variant="label" color="danger" grow>
          {message}
        </Text>
      </Row>
    </Announced>
  );
}
