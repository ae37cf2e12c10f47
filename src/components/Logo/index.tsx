import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Circle, Rect } from 'react-native-svg';
import { brand } from '../../theme';
import { Row } from '../Stack';
import { Text } from '../Text';

const RISING_DOTS = [
  { cx: 23.4, cy: 74.3, r: 5.4 },
  { cx: 39.4, cy: 69.1, r: 7.1 },
  { cx: 55.3, cy: 55.7, r: 9.4 },
  { cx: 67.6, cy: 32.7, r: 12.4 },
];

export function Logo({ size = 40 }: { size?: number }) {
  return (
    <View aria-hidden>
      <Svg width={size} height={size} viewBox="0 0 100 100">
        <Rect width={100} height={100} rx={22} fill={brand.gold} />
        {RISING_DOTS.map(dot => (
          <Circle key={dot.cx} {...dot} fill={brand.onGold} />
        ))}
      </Svg>
    </View>
  );
}

export function Wordmark() {
  const { t } = useTranslation();
  return (
    <Row wrap>
      <Logo />
      <Text variant="subtitle" weight="bold">
        {t('common.appName')}
      </Text>
    </Row>
  );
}
