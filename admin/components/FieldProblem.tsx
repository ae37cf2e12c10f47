import { FormHelperText } from '@mui/material';

/** For a problem that belongs to several fields at once. */
export const FieldProblem = ({ message }: { message?: string }) =>
  message && (
    <FormHelperText error role="alert">
      {message}
    </FormHelperText>
  );
