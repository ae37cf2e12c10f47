import { groupBy } from 'es-toolkit';
import { useState } from 'react';
import { useNotify, useRefresh } from 'react-admin';
import { useFormContext } from 'react-hook-form';
import type { ItemProblem } from '../../core/content/itemChecks';
import { isRefusal } from '../../core/refusal';
import type { SaveAction } from '../../core/wire/admin';
import { call, saveRecord } from '../services/api';

export interface Versioned {
  id?: string;
  /** Absent until the first save. */
  version?: number;
}

export interface SaveTarget<Saved> {
  path: string;
  record: Versioned;
  onSaved(saved: Saved): void;
}

/** Saves the form. Whatever goes wrong, the typing stays as it is. */
export function useSave<Saved extends Versioned>({ path, record, onSaved }: SaveTarget<Saved>) {
  const { clearErrors, handleSubmit, setError } = useFormContext();
  const notify = useNotify();
  const refresh = useRefresh();
  const [base, setBase] = useState(record);
  const [theirs, setTheirs] = useState<Saved>();

  function showProblems(found: ItemProblem[]): void {
    Object.entries(groupBy(found, problem => problem.field)).forEach(([field, own], place) => {
      const message = own.map(problem => problem.message).join('. ');
      setError(field, { message }, { shouldFocus: place === 0 });
    });
  }

  async function send(values: object, action: SaveAction): Promise<void> {
    const { version } = base;
    try {
      const outcome = await saveRecord<Saved>(version ? 'put' : 'post', path, {
        ...values,
        version,
        action,
      });
      if ('problems' in outcome) return showProblems(outcome.problems);
      notify(`editor.saved.${action}`);
      onSaved(outcome);
      refresh();
    } catch (error) {
      if (isRefusal(error, 'edit_conflict')) setTheirs(await call<Saved>(path));
      throw error;
    }
  }

  return {
    save(action: SaveAction) {
      clearErrors();
      return handleSubmit(values =>
        send(values, action).catch(({ message }: Error) => setError('root', { message })),
      )();
    },
    conflict: theirs && {
      base,
      theirs,
      onClose: () => setTheirs(undefined),
      onCombined() {
        setBase(theirs);
        setTheirs(undefined);
        clearErrors();
        notify('conflict.combined');
      },
    },
  };
}
