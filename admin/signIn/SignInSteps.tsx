import { useState } from 'react';
import { useTranslate } from 'react-admin';
import { codeSchema, emailSchema } from '../../core/wire/auth';
import { dropLink, requestLink, signIn, signOut } from '../services/session';
import { SignInStep } from './SignInStep';

export function SignInForm({ lead }: { lead: string }) {
  const t = useTranslate();
  const [email, setEmail] = useState<string>();

  async function sendLink(typed: string): Promise<void> {
    const address = emailSchema.parse(typed);
    await requestLink(address);
    setEmail(address);
  }

  return email ? (
    <SignInStep
      key="code"
      title={t('signIn.sentTitle')}
      lead={t('signIn.sentLead', { email })}
      field={{ label: t('signIn.code'), autoComplete: 'one-time-code' }}
      action={t('signIn.useCode')}
      onSubmit={typed => signIn({ by: 'code', email, code: codeSchema.parse(typed) })}
      wayOut={{ label: t('signIn.startOver'), onPress: () => setEmail(undefined) }}
    />
  ) : (
    <SignInStep
      title={t('signIn.title')}
      lead={lead}
      field={{ label: t('fields.email'), type: 'email', autoComplete: 'email' }}
      action={t('signIn.sendLink')}
      onSubmit={sendLink}
    />
  );
}

export function LinkOpened({ token }: { token: string }) {
  const t = useTranslate();
  return (
    <SignInStep
      title={t('signIn.title')}
      lead={t('signIn.openedLead')}
      action={t('signIn.continue')}
      onSubmit={() => signIn({ by: 'link', token })}
      wayOut={{ label: t('signIn.startOver'), onPress: dropLink }}
    />
  );
}

export function NotAnEditor({ email }: { email: string | null }) {
  const t = useTranslate();
  return (
    <SignInStep
      title={t('signIn.notEditorTitle')}
      lead={t('signIn.notEditorLead', { account: email ?? t('signIn.thisAccount') })}
      action={t('signIn.signOut')}
      onSubmit={signOut}
      wayOut={{ label: t('signIn.openApp'), onPress: () => location.assign('/') }}
    />
  );
}
