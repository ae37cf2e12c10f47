import {
  AutocompleteArrayInput,
  AutocompleteInput,
  useGetList,
  type AutocompleteInputProps,
} from 'react-admin';
import type { ContentItem } from '../../core/content/schema';
import { titleOf } from '../../core/editing/storedItem';
import { MAX_PAGE_SIZE, type EditableKind, type ItemRecord } from '../../core/wire/admin';

export function useEvery<Kind extends EditableKind>(kind: Kind) {
  return useGetList<ItemRecord<ContentItem<Kind>>>(kind, {
    pagination: { page: 1, perPage: MAX_PAGE_SIZE },
    sort: { field: 'place', order: 'ASC' },
  });
}

const nameOf = (record: ItemRecord) => `${record.place} ${titleOf(record)}`;

function useChoices(kind: EditableKind) {
  const { data = [], isPending } = useEvery(kind);
  return {
    choices: data,
    isPending,
    optionText: nameOf,
    translateChoice: false,
    size: 'small',
    // A failed save moves the focus here, and an open list would hide the error.
    openOnFocus: false,
  } as const;
}

export function TaskInput(props: Pick<AutocompleteInputProps, 'source' | 'alwaysOn' | 'sx'>) {
  return (
    <AutocompleteInput
      label="fields.taskId"
      helperText={false}
      {...useChoices('tasks')}
      {...props}
    />
  );
}

export function LinksInput({
  source,
  to,
  hint,
}: {
  source: string;
  to: EditableKind;
  hint?: string;
}) {
  return (
    <AutocompleteArrayInput
      source={source}
      label={`fields.${source}`}
      helperText={hint ?? false}
      {...useChoices(to)}
    />
  );
}
