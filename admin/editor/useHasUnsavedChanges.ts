import { useFormState } from 'react-hook-form';

export const useHasUnsavedChanges = () => Object.keys(useFormState().dirtyFields).length > 0;
