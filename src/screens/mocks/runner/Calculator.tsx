import Delete from 'lucide-react-native/icons/delete';
import Divide from 'lucide-react-native/icons/divide';
import Equal from 'lucide-react-native/icons/equal';
import Minus from 'lucide-react-native/icons/minus';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import { useEffect, useReducer, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { CLEARED, pressKey, readout, type CalculatorKey } from '../../../../core/mocks/calculator';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { IconButton } from '../../../components/IconButton';
import { Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useShortcuts } from '../../../hooks/useShortcuts';
import { radius, size, space, themedStyles } from '../../../theme';

const KEYPAD = [
  ['7', '8', '9', '/'],
  ['4', '5', '6', '*'],
  ['1', '2', '3', '-'],
  ['0', '.', '=', '+'],
] as const;

const SIGNS = {
  '/': { icon: Divide, name: 'divide' },
  '*': { icon: X, name: 'times' },
  '-': { icon: Minus, name: 'minus' },
  '+': { icon: Plus, name: 'plus' },
  '=': { icon: Equal, name: 'equals' },
} as const;

const isSign = (key: string): key is keyof typeof SIGNS => key in SIGNS;

/** Sits under the question and not over it, since the figures to work with are in the question. */
export function Calculator({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [calculation, press] = useReducer(pressKey, CLEARED);
  const display = useRef<View>(null);
  const pressing = (key: CalculatorKey) => () => press(key);

  // Or Enter would press the button that opened the calculator.
  useEffect(() => display.current?.focus(), []);
  useShortcuts({
    ...Object.fromEntries(KEYPAD.flat().map(key => [key, pressing(key)])),
    Enter: pressing('='),
    Backspace: pressing('erase'),
    Delete: pressing('clear'),
    Escape: onClose,
  });

  return (
    <Stack role="group" aria-label={t('mocks.calculator.title')} gap="xs" style={styles.panel}>
      <Row gap="xs">
        <Button
          small
          variant="quiet"
          label={t('mocks.calculator.clear')}
          onPress={pressing('clear')}
        />
        <View ref={display} role="status" aria-live="polite" tabIndex={-1} style={styles.display}>
          <Text variant="subtitle">{readout(calculation) ?? t('mocks.calculator.undefined')}</Text>
        </View>
        <IconButton icon={Delete} label={t('mocks.calculator.erase')} onPress={pressing('erase')} />
      </Row>
      {KEYPAD.map(keys => (
        <Row key={keys[0]} gap="xs">
          {keys.map(key => (
            <Touchable
              key={key}
              aria-label={isSign(key) ? t(`mocks.calculator.${SIGNS[key].name}`) : key}
              onPress={pressing(key)}
              style={[
                styles.key,
                isSign(key) && styles.sign,
                key === calculation.operator && styles.pending,
              ]}
            >
              {isSign(key) ? (
                <Icon icon={SIGNS[key].icon} color="onGold" />
              ) : (
                <Text variant="section">{key}</Text>
              )}
            </Touchable>
          ))}
        </Row>
      ))}
    </Stack>
  );
}

const useStyles = themedStyles(colors => ({
  panel: { width: '100%', maxWidth: 400, alignSelf: 'center', marginBottom: space.xs },
  display: {
    flex: 1,
    minHeight: size.target,
    alignItems: 'flex-end',
    justifyContent: 'center',
    marginBottom: space.xs,
    paddingHorizontal: space.sm,
    borderWidth: 1,
    borderColor: colors.hairline,
    borderRadius: radius.control,
  },
  key: { flex: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.muted },
  sign: { backgroundColor: colors.gold },
  pending: { borderWidth: 2, borderColor: colors.main },
}));
