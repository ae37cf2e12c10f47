import { clamp } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SECOND } from '../../../core/time/dates';
import { Button } from '../../components/Button';
import { InlineError } from '../../components/InlineError';
import { notify } from '../../components/Notices/notify';
import { environment } from '../../store/environment';
import type { MailedLink } from '../../store/session';
import { requestLink } from '../../store/signIn';
import { useSubmission } from './useSubmission';

/** Time for a mail to arrive, so that impatience does not use up the address's few links. */
const WAIT_SECONDS = 30;

export function ResendButton({ email, at }: MailedLink) {
  const { t } = useTranslation();
  const { clock } = environment();
  const [now, setNow] = useState(clock.now);
  const seconds = clamp(WAIT_SECONDS - Math.floor((now - at) / SECOND), 0, WAIT_SECONDS);
  const waiting = seconds > 0;
  const { submit, busy, error } = useSubmission(async () => {
    await requestLink(email);
    notify(t('auth.sent.resent'), 'success');
  });

  useEffect(() => {
    if (!waiting) return;
    const tick = setInterval(() => setNow(clock.now()), SECOND);
    return () => clearInterval(tick);
  }, [clock, waiting]);

  return (
    <>
      <Button
        small
        variant="quiet"
        label={waiting ? t('auth.sent.resendIn', { seconds }) : t('auth.sent.resend')}
        disabled={waiting}
        busy={busy}
        onPress={submit}
      />
      {!!error && <InlineError message={error} />}
    </>
  );
}
