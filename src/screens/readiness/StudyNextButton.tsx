import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import type { Domain } from '../../../core/content/schema';
import { Button } from '../../components/Button';

export function StudyNextButton({ domain }: { domain: Domain }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <Button
      label={t('readiness.studyNextIn', { domain: domain.name })}
      onPress={() => navigation.navigate('Practice', { domainId: domain.id })}
    />
  );
}
