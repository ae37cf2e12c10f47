import { useFormContext } from 'react-hook-form';
import type { FieldChange } from '../../core/editing/differences';

/** Puts changes into the form as if the editor had typed them. */
export function useApplyChanges(): (changes: FieldChange[]) => void {
  const { setValue } = useFormContext();
  return changes => {
    for (const { field, after } of changes) setValue(field, after ?? null, { shouldDirty: true });
  };
}
