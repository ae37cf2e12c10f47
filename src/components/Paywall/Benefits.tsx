import ChartLine from 'lucide-react-native/icons/chart-line';
import InfinityIcon from 'lucide-react-native/icons/infinity';
import MessageCircle from 'lucide-react-native/icons/message-circle';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import { ALLOWANCES } from '../../../core/account/allowances';
import { CreamCard } from '../Card';
import { IconDisc } from '../Icon';
import { Row } from '../Stack';
import { Text } from '../Text';

const BENEFITS = [
  ['questions', InfinityIcon],
  ['mocks', Timer],
  ['coach', MessageCircle],
  ['trends', ChartLine],
  ['freezes', Snowflake],
] as const;

export function Benefits() {
  const { t } = useTranslation();
  return (
    <CreamCard>
      {BENEFITS.map(([name, icon]) => (
        <Row key={name}>
          <IconDisc icon={icon} tone="ink" size={28} />
          <Text variant="label" grow>
            {t(`paywall.benefits.${name}`, ALLOWANCES.pro)}
          </Text>
        </Row>
      ))}
    </CreamCard>
  );
}
