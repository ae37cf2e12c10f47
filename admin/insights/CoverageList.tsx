import { Chip } from '@mui/material';
import { DataTable, useTranslate } from 'react-admin';
import type { TaskCoverage } from '../../core/editing/coverage';
import { searchFilter, trackFilter } from '../components/filters';
import { formatPercent } from '../components/formats';
import { ListPage, ONE_LINE } from '../components/ListPage';
import { RowLink } from '../components/RowLink';

const Column = DataTable.Col<TaskCoverage>;
const FILTERS = [searchFilter, trackFilter];
const questionsOf = (taskId: string) =>
  `/questions?${new URLSearchParams({ filter: JSON.stringify({ taskId }) })}`;

function Balance({ surplus }: Pick<TaskCoverage, 'surplus'>) {
  const t = useTranslate();
  if (surplus < 0)
    return <Chip size="small" color="warning" label={t('coverage.short', { count: -surplus })} />;
  return t(surplus > 0 ? 'coverage.over' : 'coverage.even', { count: surplus });
}

export const CoverageList = () => (
  <ListPage filters={FILTERS} sort={{ field: 'place', order: 'ASC' }} rowClick={false}>
    <Column source="place" label="fields.taskId" sx={ONE_LINE} />
    <Column
      source="text"
      label="fields.text"
      sx={{ width: '100%' }}
      render={({ id, text }) => <RowLink to={questionsOf(id)} title={text} />}
    />
    <Column
      source="weight"
      label="coverage.weight"
      align="right"
      render={({ weight }) => formatPercent(weight, 1)}
    />
    {['lessons', 'flashcards', 'questions', 'expected'].map(count => (
      <Column key={count} source={count} label={`coverage.${count}`} align="right" />
    ))}
    <Column
      source="surplus"
      label="coverage.balance"
      sx={ONE_LINE}
      render={({ surplus }) => <Balance surplus={surplus} />}
    />
  </ListPage>
);
