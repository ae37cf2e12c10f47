import CircleAlert from 'lucide-react-native/icons/circle-alert';
import Info from 'lucide-react-native/icons/info';
import { StyleSheet } from 'react-native';
import { FILLS, radius, space, useTheme } from '../../theme';
import { Announced } from '../Announced';
import { Button, type ButtonProps } from '../Button';
import { Icon } from '../Icon';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';

interface CalloutProps {
  message: string;
  tone?: 'info' | 'warning' | 'danger';
  action?: ButtonProps;
}

/** A tinted note that is read out as it appears, with what to do about it. */
export function Callout({ message, tone = 'info', action }: CalloutProps) {
  const backgroundColor = useTheme().colors[FILLS[tone].fill];
  return (
    <Stack style={[styles.callout, { backgroundColor }]}>
      <Announced message={message}>
        <Row gap="sm" align="flex-start">
          <Icon icon={tone === 'info' ? Info : CircleAlert} color={tone} />
          <Text variant="label" grow>
            {message}
          </Text>
        </Row>
      </Announced>
      {action && <Button small variant="outlined" {...action} />}
    </Stack>
  );
}

const styles = StyleSheet.create({ callout: { padding: space.row, borderRadius: radius.row } });
