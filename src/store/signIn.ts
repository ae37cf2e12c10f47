import { codeSchema, emailSchema } from '../../core/wire/auth';
import type { SignInProof } from '../services/backend/Backend';
import { KEYS } from '../services/storage/keys';
import { documents, environment } from './environment';
import { deliverSignOut, dropStaleCaches, useSession } from './session';

export async function requestLink(typed: string): Promise<void> {
  const email = emailSchema.parse(typed);
  await environment().backend.requestLink(email);
  const mailed = { email, at: environment().clock.now() };
  await documents().write(KEYS.mailedLink, mailed);
  useSession.setState({ mailed });
}

export async function signIn(proof: SignInProof): Promise<void> {
  await deliverSignOut();
  const account = await environment().backend.signIn(proof);
  await dropStaleCaches(account);
  await documents().write(KEYS.account, account);
  await documents().remove([KEYS.mailedLink]);
  useSession.setState({ account, linkToken: null, mailed: null, lastEnd: null });
}

export async function signInWithCode(email: string, typed: string): Promise<void> {
  await signIn({ by: 'code', email, code: codeSchema.parse(typed) });
}

export const offersApple = async () => (await environment().appleSignIn?.isAvailable()) ?? false;

export async function signInWithApple(): Promise<void> {
  const credential = await environment().appleSignIn?.signIn();
  if (credential) await signIn({ by: 'apple', ...credential });
}
