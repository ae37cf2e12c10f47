import { DataTable } from 'react-admin';
import { REPORT_STATUSES, type ReportRecord } from '../../core/wire/admin';
import { reportFields } from '../../core/wire/fields';
import { choiceFilter } from '../components/filters';
import { formatDay } from '../components/formats';
import { ListPage, ONE_LINE } from '../components/ListPage';
import { RowLink } from '../components/RowLink';
import { StatusChip } from '../components/StatusChip';
import { ReportActions } from './ReportActions';
import { ReportWords } from './ReportWords';

const Column = DataTable.Col<ReportRecord>;
const FILTERS = [
  choiceFilter('status', REPORT_STATUSES),
  choiceFilter('reason', reportFields.reason.options),
];

export const ReportList = () => (
  <ListPage
    filters={FILTERS}
    filterDefaultValues={{ status: 'open' }}
    sort={{ field: 'createdAt', order: 'ASC' }}
    rowClick={false}
  >
    <Column
      source="createdAt"
      label="report.sent"
      sx={ONE_LINE}
      render={({ createdAt }) => formatDay(createdAt)}
    />
    <Column
      label="report.item"
      render={({ kind, itemId, title }) => (
        <RowLink to={`/${kind}/${itemId}`} title={title} detail={itemId} />
      )}
    />
    <Column label="fields.reason" render={report => <ReportWords report={report} />} />
    <Column label="fields.status" render={({ status }) => <StatusChip status={status} />} />
    <Column
      label="report.actions"
      align="right"
      render={report => <ReportActions report={report} />}
    />
  </ListPage>
);
