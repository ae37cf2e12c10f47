import { compact } from 'es-toolkit';
import ClipboardCheck from 'lucide-react-native/icons/clipboard-check';
import { useTranslation } from 'react-i18next';
import { ITEM_FILTERS, type MockItem } from '../../../../core/mocks/items';
import { Confirmation } from '../../../components/Dialog';

interface SubmitDialogProps {
  items: MockItem[];
  onConfirm: () => void;
  onClose: () => void;
}

export function SubmitDialog({ items, ...answers }: SubmitDialogProps) {
  const { t } = useTranslation();
  const blank = items.filter(ITEM_FILTERS.blank).length;
  const flagged = items.filter(ITEM_FILTERS.flagged).length;
  const sentences = compact([
    blank ? t('mocks.runner.confirm.blank', { count: blank }) : t('mocks.runner.confirm.complete'),
    flagged && t('mocks.runner.confirm.flagged', { count: flagged }),
    t('mocks.runner.confirm.final'),
  ]);
  return (
    <Confirmation
      visible
      icon={ClipboardCheck}
      title={t('mocks.runner.confirm.title')}
      message={sentences.join(' ')}
      cancelLabel={t('mocks.runner.confirm.keepGoing')}
      confirmLabel={t('mocks.runner.confirm.submit')}
      {...answers}
    />
  );
}
