import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { ALLOWANCES } from '../../../../core/account/allowances';
import { Button } from '../../../components/Button';
import { EmptyState } from '../../../components/EmptyState';
import { openPaywall } from '../../../store/paywall';

// A purchase needs nothing resumed: the blocked question shows as soon as the quota allows.
const offerUpgrade = () => openPaywall('questions');

/** Stands in the place of a question that the free plan cannot serve today. */
export function QuotaReached() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  useEffect(() => {
    if (navigation.isFocused()) offerUpgrade();
  }, [navigation]);
  return (
    <EmptyState
      drawing="trophy"
      title={t('run.limit.title', { count: ALLOWANCES.free.questionsADay })}
      message={t('run.limit.message')}
      action={{ label: t('run.limit.upgrade'), onPress: offerUpgrade }}
    >
      <Button
        variant="quiet"
        label={t('run.limit.cards')}
        onPress={() => navigation.navigate('Flashcards')}
      />
    </EmptyState>
  );
}
