import { Button, Card, CardContent } from '@mui/material';
import { isEqual, noop } from 'es-toolkit';
import type { ReactNode } from 'react';
import {
  DataTable,
  FilterForm,
  ListBase,
  Pagination,
  useListContext,
  useTranslate,
  type DataTableProps,
  type ListBaseProps,
} from 'react-admin';
import { Loaded } from './Loaded';
import { Page } from './Page';

export const ONE_LINE = { whiteSpace: 'nowrap' };

interface TableProps extends Pick<DataTableProps, 'rowClick' | 'expand'> {
  filters: ReactNode[];
  actions?: ReactNode;
  /** The table's columns. */
  children: ReactNode;
}

/** React-admin's own button shrinks to its icon on a phone, and this one has none. */
function NoRows() {
  const t = useTranslate();
  const { filterValues, setFilters } = useListContext();
  const filtered = !isEqual(filterValues, {});
  return (
    <CardContent sx={{ typography: 'body2' }}>
      {t(filtered ? 'ra.navigation.no_filtered_results' : 'ra.navigation.no_results')}
      {filtered && (
        <Button onClick={() => setFilters({}, [])}>{t('ra.navigation.clear_filters')}</Button>
      )}
    </CardContent>
  );
}

function FilteredTable({ filters, actions, ...table }: TableProps) {
  const t = useTranslate();
  const { resource, data, error, refetch } = useListContext();
  return (
    <Page
      title={t(`resources.${resource}.name`)}
      lead={t(`resources.${resource}.lead`)}
      actions={actions}
    >
      <FilterForm filters={filters} />
      <Loaded query={{ data: error ? undefined : data, error, refetch }}>
        {() => (
          <Card sx={{ overflowX: 'auto', '& > *': { minWidth: 'min-content' } }}>
            <DataTable bulkActionButtons={false} size="medium" empty={<NoRows />} {...table} />
            <Pagination rowsPerPageOptions={[25, 50, 100]} />
          </Card>
        )}
      </Loaded>
    </Page>
  );
}

/** The current resource as a table under its filters. */
export function ListPage({
  sort,
  filterDefaultValues,
  ...table
}: TableProps & Pick<ListBaseProps, 'sort' | 'filterDefaultValues'>) {
  // A failure is shown in place of the table, so it needs no toast.
  return (
    <ListBase
      sort={sort}
      filterDefaultValues={filterDefaultValues}
      perPage={25}
      debounce={250}
      queryOptions={{ onError: noop }}
    >
      <FilteredTable {...table} />
    </ListBase>
  );
}
