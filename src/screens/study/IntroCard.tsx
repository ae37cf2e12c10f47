import type { LucideIcon } from 'lucide-react-native';
import type { PropsWithChildren } from 'react';
import { CreamCard } from '../../components/Card';
import { IconDisc } from '../../components/Icon';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';

interface IntroCardProps extends PropsWithChildren {
  icon: LucideIcon;
  title: string;
  message: string;
}

export function IntroCard({ icon, title, message, children }: IntroCardProps) {
  return (
    <CreamCard>
      <Row align="flex-start">
        <IconDisc icon={icon} tone="ink" />
        <Stack grow gap="xs">
          <Text variant="section" heading={2}>
            {title}
          </Text>
          <Text variant="small">{message}</Text>
        </Stack>
      </Row>
      {children}
    </CreamCard>
  );
}
