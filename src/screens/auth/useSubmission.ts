import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ZodError } from 'zod';
import { isRefusal } from '../../../core/refusal';

/** Runs one step of signing in at a time, and words its failure. */
export function useSubmission(step: () => Promise<unknown>) {
  const { t } = useTranslation();
  const [{ busy, failure }, setState] = useState<{ busy?: boolean; failure?: unknown }>({});

  function submit() {
    if (busy) return;
    setState({ busy: true });
    step().then(
      () => setState({}),
      (thrown: unknown) => setState({ failure: thrown }),
    );
  }

  function describeFailure() {
    if (failure instanceof ZodError) return failure.issues[0]?.message;
    return isRefusal(failure) ? failure.message : t('auth.failed');
  }

  return { submit, busy, failure, error: failure ? describeFailure() : undefined };
}
