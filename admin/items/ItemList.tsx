import { Button } from '@mui/material';
import Plus from 'lucide-react-native/icons/plus';
import { DataTable, useTranslate } from 'react-admin';
import { Link } from 'react-router-dom';
import type { ContentItem } from '../../core/content/schema';
import { titleOf } from '../../core/editing/storedItem';
import {
  ITEM_STATUSES,
  SHEET_KINDS,
  type EditableKind,
  type ItemRecord,
} from '../../core/wire/admin';
import { choiceFilter, searchFilter, trackFilter } from '../components/filters';
import { formatDay } from '../components/formats';
import { ListPage, ONE_LINE } from '../components/ListPage';
import { RowLink } from '../components/RowLink';
import { StatusChip } from '../components/StatusChip';
import { SheetButtons } from '../sheets/SheetButtons';
import { KINDS } from './kinds';
import { TaskInput } from './LinkInputs';

const Column = DataTable.Col<ItemRecord>;

function detailOf(item: ContentItem): string | undefined {
  if ('stem' in item) return item.vignette;
  if ('back' in item) return item.back;
  if ('covers' in item) return item.covers.join(', ');
  return 'definition' in item ? item.definition : undefined;
}

export function ItemList({ kind }: { kind: EditableKind }) {
  const t = useTranslate();
  const { titleField } = KINDS[kind];
  const sheetKind = SHEET_KINDS.find(each => each === kind);
  const filters = [
    searchFilter,
    trackFilter,
    kind === 'tasks' ? (
      []
    ) : (
      <TaskInput key="taskId" source="taskId" alwaysOn sx={{ minWidth: 240 }} />
    ),
    choiceFilter('status', ITEM_STATUSES),
    kind === 'questions' ? choiceFilter('has', ['vignette', 'figure']) : [],
  ].flat();
  const actions = (
    <>
      {sheetKind && <SheetButtons kind={sheetKind} />}
      <Button component={Link} to="create" variant="contained" startIcon={<Plus size={18} />}>
        {t(`resources.${kind}.new`)}
      </Button>
    </>
  );

  return (
    <ListPage
      filters={filters}
      actions={actions}
      sort={{ field: kind === 'glossary' ? 'term' : 'place', order: 'ASC' }}
    >
      <Column source="place" label="fields.taskId" sx={ONE_LINE} />
      <Column
        source={titleField}
        label={`fields.${titleField}`}
        sx={{ width: '100%' }}
        render={item => <RowLink to={item.id} title={titleOf(item)} detail={detailOf(item)} />}
      />
      <Column
        source="status"
        label="fields.status"
        render={({ status }) => <StatusChip status={status} />}
      />
      <Column
        source="savedAt"
        label="fields.savedAt"
        sortByOrder="DESC"
        sx={ONE_LINE}
        render={({ savedAt }) => formatDay(savedAt)}
      />
    </ListPage>
  );
}
