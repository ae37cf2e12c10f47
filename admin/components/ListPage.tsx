import { Card } from '@mui/material';
import { noop } from 'es-toolkit';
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
            <DataTable bulkActionButtons={false} size="medium" {...table} />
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
