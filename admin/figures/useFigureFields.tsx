import { Box, Button, IconButton, Stack } from '@mui/material';
import Plus from 'lucide-react-native/icons/plus';
import X from 'lucide-react-native/icons/x';
import type { ReactNode } from 'react';
import { useTranslate, type TranslateFunction } from 'react-admin';
import type { ItemProblem } from '../../core/content/itemChecks';
import { FieldProblem } from '../components/FieldProblem';
import { ParsedField, type Notation } from '../components/ParsedField';

/** A figure or a piece of one, with the problems inside it. */
export interface PartProps<Part> {
  part: Part;
  problems: ItemProblem[];
  onChange(part: Part): void;
}

const problemsUnder = (path: string, problems: ItemProblem[]): ItemProblem[] =>
  problems
    .filter(({ field }) => `${field}.`.startsWith(`${path}.`))
    .map(({ field, message }) => ({ field: field.slice(path.length + 1), message }));

interface FieldOptions {
  /** Its label and hint under `figure` in words/, where these differ from its name. */
  words?: string;
  multiline?: boolean;
}

function fieldMaker<Part>({ part, problems, onChange }: PartProps<Part>, t: TranslateFunction) {
  return function field<Name extends keyof Part & string>(
    name: Name,
    notation: Notation<Part[Name]>,
    { words = name, multiline }: FieldOptions = {},
  ) {
    return (
      <ParsedField
        label={t(`figure.labels.${words}`)}
        helperText={t(`figure.hints.${words}`, { _: '' })}
        multiline={multiline}
        notation={notation}
        value={part[name]}
        problem={problemsUnder(name, problems)[0]?.message}
        onChange={value => onChange({ ...part, [name]: value })}
      />
    );
  };
}

export function useFigureFields<Part>(props: PartProps<Part>) {
  const t = useTranslate();
  const { part, problems, onChange } = props;

  function list<Entry>(
    name: keyof Part & string,
    entries: Entry[],
    blank: Entry,
    fieldsOf: (entry: PartProps<Entry>) => ReactNode,
  ) {
    const set = (changed: Entry[]) => onChange({ ...part, [name]: changed });
    const entry = t(`figure.entries.${name}`);
    return (
      <Stack sx={{ gap: 1 }}>
        {entries.map((each, place) => (
          <Stack
            key={place}
            direction="row"
            sx={{ alignItems: 'start', pl: 1.5, borderLeft: 3, borderColor: 'secondary.main' }}
          >
            <Box sx={{ flex: 1, minWidth: 0 }}>
              {fieldsOf({
                part: each,
                problems: problemsUnder(`${name}.${place}`, problems),
                onChange: changed => set(entries.with(place, changed)),
              })}
            </Box>
            <IconButton
              aria-label={t('figure.removeEntry', { entry, number: place + 1 })}
              onClick={() => set(entries.toSpliced(place, 1))}
              sx={{ mt: 1 }}
            >
              <X size={18} />
            </IconButton>
          </Stack>
        ))}
        <FieldProblem message={problems.find(problem => problem.field === name)?.message} />
        <Button
          startIcon={<Plus size={18} />}
          onClick={() => set([...entries, blank])}
          sx={{ alignSelf: 'start' }}
        >
          {t('figure.addEntry', { entry })}
        </Button>
      </Stack>
    );
  }

  const fieldsFor = <Entry,>(entry: PartProps<Entry>) => fieldMaker(entry, t);
  return { field: fieldsFor(props), fieldsFor, list };
}
