import { useState } from 'react';
import type { DateFieldProps } from '.';
import { Field, useInputStyle } from '../Field';

/** Without a limit, browsers take years of six digits. */
const LAST_DATE = '9999-12-31';

/** A year arrives digit by digit: 0002, 0020, 0202, 2027. */
const isWhole = (typed: string) => /^[1-9]/.test(typed);

export function DateField({ value, onChange, onFocus, min, ...text }: DateFieldProps) {
  const style = useInputStyle(text.error);
  // What is being typed stays on show even while the owner refuses it.
  const [draft, setDraft] = useState<string>();

  const edit = (typed: string) => {
    setDraft(typed);
    if (isWhole(typed)) onChange(typed);
  };
  const leave = ({ badInput }: ValidityState) => {
    if (draft !== undefined && !isWhole(draft) && !badInput) onChange(draft || null);
    setDraft(undefined);
  };

  return (
    <Field {...text} onClear={value ? () => onChange(null) : undefined}>
      {aria => (
        <input
          {...aria}
          type="date"
          min={min}
          max={LAST_DATE}
          value={draft ?? value ?? ''}
          onChange={event => edit(event.target.value)}
          onFocus={onFocus}
          onBlur={event => leave(event.target.validity)}
          style={style}
        />
      )}
    </Field>
  );
}
