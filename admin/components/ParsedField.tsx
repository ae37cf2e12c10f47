import { TextField, type TextFieldProps } from '@mui/material';
import { isEqual } from 'es-toolkit';
import { useState } from 'react';

/** A way to write a value as text, and to read it back. */
export interface Notation<Value> {
  format(value: Value): string;
  parse(text: string): Value;
}

type ParsedFieldProps<Value> = Omit<TextFieldProps, 'value' | 'onChange'> & {
  notation: Notation<Value>;
  value: Value;
  onChange(value: Value): void;
  problem?: string;
};

/** Keeps the editor's own spelling for as long as it means the value. */
export function ParsedField<Value>({
  notation,
  value,
  onChange,
  problem,
  helperText,
  ...field
}: ParsedFieldProps<Value>) {
  const [typed, setTyped] = useState<string>();
  const stillMeant = typed !== undefined && isEqual(notation.parse(typed), value);
  return (
    <TextField
      {...field}
      size="small"
      value={stillMeant ? typed : notation.format(value)}
      error={!!problem}
      helperText={problem ?? helperText}
      onChange={({ target }) => {
        setTyped(target.value);
        onChange(notation.parse(target.value));
      }}
    />
  );
}
