import Check from 'lucide-react-native/icons/check';
import SkipForward from 'lucide-react-native/icons/skip-forward';
import X from 'lucide-react-native/icons/x';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import type { SprintMark } from '../../../../core/study/sprint';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { useShortcuts } from '../../../hooks/useShortcuts';
import { FILLS, space, useTheme } from '../../../theme';

const MARKS = [
  { mark: 'wrong', icon: X, keys: ['ArrowLeft', '1'], ...FILLS.danger },
  { mark: 'skip', icon: SkipForward, keys: ['ArrowDown', '2'], ...FILLS.neutral },
  { mark: 'right', icon: Check, keys: ['ArrowRight', '3'], ...FILLS.success },
] as const;

interface MarkButtonsProps {
  onMark: (mark: SprintMark) => void;
  /** For the first card only, which a double tap on Start would mark. After it, fast taps are meant. */
  guarded: boolean;
}

export function MarkButtons({ onMark, guarded }: MarkButtonsProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  useShortcuts(
    Object.fromEntries(
      MARKS.flatMap(({ mark, keys }) => keys.map(key => [key, () => onMark(mark)])),
    ),
  );
  return (
    <Row gap="sm" align="stretch">
      {MARKS.map(({ mark, icon, fill, on }) => (
        <Touchable
          key={mark}
          guarded={guarded}
          onPress={() => onMark(mark)}
          style={[styles.button, { borderColor: colors[on], backgroundColor: colors[fill] }]}
        >
          <Icon icon={icon} color={on} size={24} />
          <Text variant="label" weight="semiBold" color={on}>
            {t(`sprint.mark.${mark}`)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flex: 1, alignItems: 'center', paddingVertical: space.row, borderWidth: 1 },
});
