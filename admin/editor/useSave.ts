import { groupBy, mapValues } from 'es-toolkit';
import { useState } from 'react';
import { useNotify, useRefresh } from 'react-admin';
import { useFormContext, type FieldValues } from 'react-hook-form';
import type { ItemProblem } from '../../core/content/itemChecks';
import { changedFields } from '../../core/editing/differences';
import { isRefusal } from '../../core/refusal';
import type { SaveAction } from '../../core/wire/admin';
import { call, saveRecord } from '../services/api';
import { useApplyChanges } from './useApplyChanges';

export interface Versioned {
  id?: string;
  /** Absent until the first save. */
  version?: number;
}

export interface SaveTarget<Saved> {
  /** The record's own or, until its first save, its list's. */
  path: string;
  record: Versioned;
  /** `typedOn` says that the form already holds newer typing. */
  onSaved(saved: Saved, typedOn: boolean): void;
}

/** Saves the form. Typing outlasts a failed save, and so does what is typed during a good one. */
export function useSave<Saved extends Versioned>({ path, record, onSaved }: SaveTarget<Saved>) {
  const { clearErrors, getValues, handleSubmit, reset, setError } = useFormContext();
  const applyChanges = useApplyChanges();
  const notify = useNotify();
  const refresh = useRefresh();
  const [theirs, setTheirs] = useState<Saved>();
  const [combined, setCombined] = useState(record);
  const base = (combined.version ?? 0) > (record.version ?? 0) ? combined : record;
  const ownPath = record.version ? path : `${path}/${record.id}`;

  function showProblems(found: ItemProblem[]): void {
    Object.entries(groupBy(found, problem => problem.field)).forEach(([field, own], place) => {
      const message = own.map(problem => problem.message).join('. ');
      setError(field, { message }, { shouldFocus: place === 0 });
    });
  }

  function startFrom(saved: Saved & FieldValues, sent: FieldValues): void {
    const typedSince = changedFields(sent, getValues());
    // An input whose value is undefined would show the one that it started with.
    reset(mapValues(sent, (_, name) => saved[name] ?? null));
    applyChanges(typedSince);
    onSaved(saved, typedSince.length > 0);
  }

  async function send(
    values: object,
    action: SaveAction,
    version = base.version,
  ): Promise<Saved | undefined> {
    try {
      const outcome = await saveRecord<Saved>(version ? 'put' : 'post', version ? ownPath : path, {
        ...values,
        version,
        action,
      });
      if (!('problems' in outcome)) return outcome;
      showProblems(outcome.problems);
    } catch (error) {
      // The id was made for this form, so version 1 is its own save, whose reply was lost.
      if (isRefusal(error, 'id_taken')) return send(values, action, 1);
      if (isRefusal(error, 'edit_conflict')) setTheirs(await call<Saved>(ownPath));
      throw error;
    }
  }

  return {
    async save(action: SaveAction) {
      let sent: FieldValues = {};
      let saved: Saved | undefined;
      clearErrors();
      await handleSubmit(async values => {
        sent = values;
        saved = await send(values, action).catch(
          ({ message }: Error) => void setError('root', { message }),
        );
      })();
      if (!saved) return;
      // Only now, or the form would go on counting as submitted.
      startFrom(saved, sent);
      notify(`editor.saved.${action}`);
      refresh();
    },
    conflict: theirs && {
      base,
      theirs,
      onClose: () => setTheirs(undefined),
      onCombined() {
        setCombined(theirs);
        setTheirs(undefined);
        clearErrors();
        notify('conflict.combined');
      },
    },
  };
}
