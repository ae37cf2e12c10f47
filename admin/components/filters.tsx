import { SelectInput, TextInput } from 'react-admin';
import { TRACKS } from '../../core/content/tracks';

/** Choices whose words are under `group` in words/. */
export const choicesOf = (group: string, ids: readonly string[]) =>
  ids.map(id => ({ id, name: `${group}.${id}` }));

export const choiceFilter = (source: string, ids: readonly string[]) => (
  <SelectInput
    key={source}
    source={source}
    label={`fields.${source}`}
    choices={choicesOf(source, ids)}
    emptyText="common.any"
    alwaysOn
  />
);

export const searchFilter = (
  <TextInput key="q" source="q" type="search" label="ra.action.search" alwaysOn />
);
export const trackFilter = choiceFilter('track', TRACKS);
