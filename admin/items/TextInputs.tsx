import { TextField } from '@mui/material';
import { useTranslate } from 'react-admin';
import { useController } from 'react-hook-form';
import { ParsedField } from '../components/ParsedField';
import { useFieldName } from '../editor/useFieldName';
import { oneALine, plainText } from '../figures/notations';

/** Grows with its text. Its label and hint come from words/. */
export function WordsInput({ source, rows }: { source: string; rows?: number }) {
  const t = useTranslate();
  const nameOf = useFieldName();
  const {
    field: { ref, value, ...field },
    fieldState,
  } = useController<Record<string, string | null>>({ name: source });
  return (
    <TextField
      {...field}
      inputRef={ref}
      value={value ?? ''}
      size="small"
      multiline={!!rows}
      minRows={rows}
      label={nameOf(source)}
      error={fieldState.invalid}
      helperText={fieldState.error?.message ?? t(`hints.${source}`, { _: '' })}
    />
  );
}

export function LinesInput({ source }: { source: string }) {
  const t = useTranslate();
  const { field, fieldState } = useController<Record<string, string[] | null>>({ name: source });
  // A problem with one line is filed under that line's position.
  const error = [fieldState.error].flat().find(Boolean);
  return (
    <ParsedField
      multiline
      minRows={2}
      label={t(`fields.${source}`)}
      helperText={t(`hints.${source}`)}
      inputRef={field.ref}
      notation={oneALine(plainText)}
      value={field.value ?? []}
      onChange={field.onChange}
      problem={error?.message}
    />
  );
}
