import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';

const FIRST_STEPS = {
  score: { drawing: 'chart', screen: 'PracticePicker' },
  mocks: { drawing: 'trophy', screen: 'MockHub' },
  fluency: { drawing: 'cards', screen: 'Sprint' },
} as const;

export function NoHistory({ of }: { of: keyof typeof FIRST_STEPS }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { drawing, screen } = FIRST_STEPS[of];
  const onPress = () => navigation.navigate(screen);
  return (
    <EmptyState
      drawing={drawing}
      title={t(`progress.${of}.emptyTitle`)}
      message={t(`progress.${of}.emptyMessage`)}
      action={{ label: t(`progress.${of}.emptyAction`), onPress }}
    />
  );
}
