import { BooleanInput, DataTable, WithRecord } from 'react-admin';
import type { QuestionStatistics } from '../../core/editing/statistics';
import { searchFilter, trackFilter } from '../components/filters';
import { formatPercent } from '../components/formats';
import { ListPage, ONE_LINE } from '../components/ListPage';
import { RowLink } from '../components/RowLink';
import { StatusChip } from '../components/StatusChip';
import { OptionPicks } from './OptionPicks';

const Column = DataTable.Col<QuestionStatistics>;
const FILTERS = [
  searchFilter,
  trackFilter,
  <BooleanInput
    key="flagged"
    source="flagged"
    label="statistics.flaggedOnly"
    alwaysOn
    sx={{ mb: 0.5, ml: 1 }}
  />,
];

export const StatisticsList = () => (
  <ListPage
    filters={FILTERS}
    sort={{ field: 'shareRight', order: 'ASC' }}
    rowClick="expand"
    expand={
      <WithRecord<QuestionStatistics>
        render={statistics => <OptionPicks statistics={statistics} />}
      />
    }
  >
    <Column source="place" label="fields.taskId" sx={ONE_LINE} />
    <Column
      source="stem"
      label="fields.stem"
      sx={{ width: '100%' }}
      render={({ id, stem }) => <RowLink to={`/questions/${id}`} title={stem} />}
    />
    <Column source="answers" label="statistics.answers" align="right" sortByOrder="DESC" />
    <Column
      source="shareRight"
      label="statistics.right"
      align="right"
      render={({ shareRight }) => formatPercent(shareRight)}
    />
    <Column
      source="flagged"
      label="statistics.flag"
      sortByOrder="DESC"
      render={({ flagged }) => flagged && <StatusChip status="flagged" />}
    />
  </ListPage>
);
