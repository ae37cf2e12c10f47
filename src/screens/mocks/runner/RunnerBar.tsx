import type { LucideIcon } from 'lucide-react-native';
import ArrowLeft from 'lucide-react-native/icons/arrow-left';
import Flag from 'lucide-react-native/icons/flag';
import LayoutGrid from 'lucide-react-native/icons/layout-grid';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Touchable, type TouchableProps } from '../../../components/Touchable';
import { space } from '../../../theme';

interface RunnerBarProps {
  first: boolean;
  last: boolean;
  flagged: boolean;
  onPrevious: () => void;
  onFlag: () => void;
  onGrid: () => void;
  onNext: () => void;
}

export const RunnerBar = memo(function RunnerBar({
  first,
  last,
  flagged,
  onPrevious,
  onFlag,
  onGrid,
  onNext,
}: RunnerBarProps) {
  const { t } = useTranslation();
  return (
    <Row wrap gap="xs">
      <Tool
        icon={ArrowLeft}
        label={t('mocks.runner.previous')}
        disabled={first}
        onPress={onPrevious}
      />
      <Tool
        icon={Flag}
        label={t(flagged ? 'mocks.runner.flagged' : 'mocks.runner.flag')}
        role="checkbox"
        aria-checked={flagged}
        lit={flagged}
        onPress={onFlag}
      />
      <Tool icon={LayoutGrid} label={t('mocks.runner.questions')} onPress={onGrid} />
      <Button
        guarded
        label={t(last ? 'mocks.runner.finish' : 'mocks.runner.next')}
        onPress={onNext}
        style={styles.next}
      />
    </Row>
  );
});

interface ToolProps extends TouchableProps {
  icon: LucideIcon;
  label: string;
  lit?: boolean;
}

function Tool({ icon, label, lit, ...touchable }: ToolProps) {
  const color = lit ? 'warning' : 'text';
  return (
    <Touchable guarded style={[styles.tool, touchable.disabled && styles.disabled]} {...touchable}>
      <Icon icon={icon} color={color} filled={lit} />
      <Text variant="caption" color={color}>
        {label}
      </Text>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  tool: {
    flexGrow: 1,
    minWidth: 56,
    alignItems: 'center',
    justifyContent: 'center',
    gap: space.xs,
  },
  disabled: { opacity: 0.4 },
  next: { flexGrow: 6, minWidth: 88, marginLeft: space.sm },
});
