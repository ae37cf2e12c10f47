import CalculatorIcon from 'lucide-react-native/icons/calculator';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { deadlineOf, type Mock } from '../../../../core/mocks/mock';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { ProgressBar } from '../../../components/Progress';
import { Text } from '../../../components/Text';
import { MockTimer } from './MockTimer';

interface RunnerHeaderProps {
  mock: Mock;
  number: number;
  answered: number;
  calculating: boolean;
  onCalculator: () => void;
}

export function RunnerHeader({
  mock,
  number,
  answered,
  calculating,
  onCalculator,
}: RunnerHeaderProps) {
  const { t } = useTranslation();
  const total = mock.questionIds.length;
  return (
    <Header
      parent="/exams"
      title={
        <View style={styles.title}>
          <MockTimer mockId={mock.id} deadline={deadlineOf(mock)} />
          <Text variant="label" heading={1} center>
            {t('mocks.runner.title', { number, total })}
          </Text>
        </View>
      }
      right={
        <IconButton
          icon={CalculatorIcon}
          label={t('mocks.calculator.title')}
          aria-expanded={calculating}
          tone={calculating ? 'main' : undefined}
          onPress={onCalculator}
        />
      }
    >
      <ProgressBar label={t('mocks.answered', { answered, total })} value={answered} max={total} />
    </Header>
  );
}

const styles = StyleSheet.create({ title: { alignItems: 'center' } });
