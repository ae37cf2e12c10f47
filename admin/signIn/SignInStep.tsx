import { Alert, Button, Card, TextField, Typography, type TextFieldProps } from '@mui/material';
import { useMutation } from '@tanstack/react-query';
import { useState, type FormEvent } from 'react';
import * as z from 'zod';
import { Wordmark } from '../../src/components/Logo';

interface SignInStepProps {
  title: string;
  lead: string;
  field?: TextFieldProps;
  action: string;
  onSubmit(typed: string): Promise<void>;
  wayOut?: { label: string; onPress(): void };
}

export function SignInStep({ title, lead, field, action, onSubmit, wayOut }: SignInStepProps) {
  const [typed, setTyped] = useState('');
  const { mutate, error, isPending } = useMutation({ mutationFn: async () => onSubmit(typed) });
  const problem = error instanceof z.ZodError ? error.issues[0]?.message : error?.message;

  function submit(event: FormEvent): void {
    event.preventDefault();
    mutate();
  }

  return (
    <Card
      component="form"
      noValidate
      onSubmit={submit}
      sx={{ display: 'grid', gap: 2, p: { xs: 2, sm: 4 }, flexShrink: 0 }}
    >
      <Wordmark />
      <Typography variant="h1" sx={{ mt: 1 }}>
        {title}
      </Typography>
      <Typography color="textSecondary" sx={{ overflowWrap: 'anywhere' }}>
        {lead}
      </Typography>
      {field ? (
        <TextField
          {...field}
          autoFocus
          value={typed}
          onChange={event => setTyped(event.target.value)}
          error={!!problem}
          helperText={problem}
          slotProps={{ formHelperText: { role: 'alert' } }}
        />
      ) : (
        problem && <Alert severity="error">{problem}</Alert>
      )}
      <Button type="submit" variant="contained" loading={isPending}>
        {action}
      </Button>
      {wayOut && <Button onClick={wayOut.onPress}>{wayOut.label}</Button>}
    </Card>
  );
}
