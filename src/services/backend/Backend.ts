import type { Entitlement } from '../../../core/account/entitlement';
import type { Account, SignInOptions } from '../../../core/wire/auth';
import type { CoachPage, CoachReply, CoachRequest } from '../../../core/wire/coach';
import type { ContentQuery, ContentReply } from '../../../core/wire/content';
import type { MockKind } from '../../../core/wire/fields';
import type { StartedMock } from '../../../core/wire/mocks';
import type { SyncReply } from '../../../core/wire/syncReply';
import type { SyncRequest } from '../../../core/wire/syncRequest';

export type SignInProof =
  | { by: 'link'; token: string }
  | { by: 'code'; email: string; code: string }
  | { by: 'apple'; identityToken: string; nonce: string; authorizationCode?: string };

/** Every call fails with a Refusal: the server's own, or status 0 and the code `unreachable`. */
export interface Backend {
  signInOptions(): Promise<SignInOptions>;
  requestLink(email: string): Promise<void>;
  signIn(proof: SignInProof): Promise<Account>;
  signOut(): Promise<void>;
  /** These calls go out under that learner's token or fail with 401, whoever signs in meanwhile. */
  as(userId: string): LearnerBackend;
}

export interface LearnerBackend {
  content(query: ContentQuery): Promise<ContentReply>;
  sync(request: SyncRequest): Promise<SyncReply>;
  startMock(kind: MockKind): Promise<StartedMock>;
  redeemReceipt(receipt: string): Promise<Entitlement>;
  askCoach(request: CoachRequest): Promise<CoachReply>;
  coachMessages(before?: number): Promise<CoachPage>;
  deleteCoachMessage(id: string): Promise<void>;
  exportData(): Promise<object>;
  deleteAccount(): Promise<void>;
}
