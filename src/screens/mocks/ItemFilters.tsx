import { useTranslation } from 'react-i18next';
import { ITEM_FILTERS, type ItemFilter, type MockItem } from '../../../core/mocks/items';
import { Segments } from '../../components/Segments';

interface ItemFiltersProps {
  items: MockItem[];
  filters: ItemFilter[];
  value: ItemFilter;
  onChange: (filter: ItemFilter) => void;
}

export function ItemFilters({ items, filters, ...choice }: ItemFiltersProps) {
  const { t } = useTranslation();
  const options = filters.map(value => ({
    value,
    label: t(`mocks.filter.${value}`, { count: items.filter(ITEM_FILTERS[value]).length }),
  }));
  return <Segments label={t('mocks.filter.label')} options={options} {...choice} />;
}
