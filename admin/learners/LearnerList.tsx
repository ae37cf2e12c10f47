import { DataTable } from 'react-admin';
import type { LearnerRecord } from '../../core/wire/admin';
import { searchFilter } from '../components/filters';
import { formatDate, formatDay } from '../components/formats';
import { ListPage } from '../components/ListPage';
import { RowLink } from '../components/RowLink';
import { StatusChip } from '../components/StatusChip';

const Column = DataTable.Col<LearnerRecord>;

export const LearnerList = () => (
  <ListPage filters={[searchFilter]} sort={{ field: 'createdAt', order: 'DESC' }}>
    <Column
      source="email"
      label="fields.email"
      render={({ id, email }) => <RowLink to={`${id}/show`} title={email ?? id} />}
    />
    <Column source="track" label="fields.track" disableSort />
    <Column label="plan.plan" render={({ plan }) => <StatusChip status={plan} />} />
    <Column
      label="plan.through"
      render={({ paidThrough }) => paidThrough && formatDate(paidThrough)}
    />
    <Column
      source="createdAt"
      label="plan.joined"
      render={({ createdAt }) => formatDay(createdAt)}
    />
  </ListPage>
);
