import LinkOff from 'lucide-react-native/icons/link-2-off';
import { useTranslation } from 'react-i18next';
import { isRefusal } from '../../../core/refusal';
import { MINUTE } from '../../../core/time/dates';
import { verifyRequestSchema } from '../../../core/wire/auth';
import { LINK_LIFE } from '../../../core/wire/limits';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { InlineError } from '../../components/InlineError';
import { dismissLink, useSession } from '../../store/session';
import { signIn } from '../../store/signIn';
import { AuthLayout } from './AuthLayout';
import { OpenInApp } from './OpenInApp';
import { useSubmission } from './useSubmission';

export default function LinkOpenedScreen() {
  const token = useSession(state => state.linkToken);
  // A newer link starts afresh, whatever became of the last.
  return token !== null && <OpenedLink key={token} token={token} />;
}

function OpenedLink({ token }: { token: string }) {
  const { t } = useTranslation();
  const account = useSession(state => state.account);
  const { submit, busy, failure, error } = useSubmission(() => signIn({ by: 'link', token }));

  if (isRefusal(failure, 'invalid_link') || !verifyRequestSchema.safeParse({ token }).success) {
    return (
      <AuthLayout
        icon={LinkOff}
        title={t('auth.opened.deadTitle')}
        subtitle={t('auth.opened.life', { minutes: LINK_LIFE / MINUTE })}
      >
        <Callout tone="warning" message={t('auth.opened.dead')} />
        <Button
          label={t(account ? 'auth.opened.stay' : 'auth.opened.newLink')}
          onPress={dismissLink}
          guarded
        />
      </AuthLayout>
    );
  }
  return (
    <AuthLayout title={t('common.appName')} subtitle={t('auth.opened.message')}>
      {account && (
        <Callout
          message={t('auth.opened.signedIn', {
            name: account.email ?? t('navigation.appleAccount'),
          })}
        />
      )}
      {!!error && <InlineError message={error} />}
      <Button label={t('auth.opened.continue')} busy={busy} onPress={submit} />
      <OpenInApp token={token} />
      <Button
        variant={account ? 'outlined' : 'quiet'}
        label={t(account ? 'auth.opened.stay' : 'common.cancel')}
        disabled={busy}
        onPress={dismissLink}
      />
    </AuthLayout>
  );
}
