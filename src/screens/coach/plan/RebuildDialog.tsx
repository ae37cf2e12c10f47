import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import { useTranslation } from 'react-i18next';
import { DateField } from '../../../components/DateField';
import { Confirmation } from '../../../components/Dialog';
import { usePlanBuilder } from './usePlanBuilder';

export function RebuildDialog({ onClose }: { onClose(): void }) {
  const { t } = useTranslation();
  const { dateField, build, ...status } = usePlanBuilder(onClose);
  return (
    <Confirmation
      visible
      icon={RefreshCw}
      title={t('studyPlan.rebuild.title')}
      message={t('studyPlan.rebuild.message')}
      confirmLabel={t('studyPlan.rebuild.confirm')}
      onConfirm={build}
      onClose={onClose}
      {...status}
    >
      <DateField {...dateField} />
    </Confirmation>
  );
}
