import type { FastifyReply } from 'fastify';
import { Refusal } from '../../core/refusal';
import * as wire from '../../core/wire/auth';
import { bearerTokenOf, PUBLIC } from '../http/access';
import { describeError } from '../http/logging';
import type { Routes } from '../http/routes';
import { appleWebClientId, signInWithApple } from './apple';
import { keepGrant } from './appleGrants';
import { findOrCreateLearner } from './identities';
import { issueLink, spendCode, spendLink, withdrawLink } from './links';
import { clearRefreshCookie, refreshCookieOf, setRefreshCookie } from './refreshCookie';
import { signInMail } from './signInMail';
import { openSession, revokeFamily, rotateSession, signedOut, type Session } from './tokens';

const LANDING_PAGES = { app: '/sign-in', admin: '/admin/' };
const response = { 200: wire.sessionReplySchema };

export const authRoutes: Routes = (app, services) => {
  const { settings } = services;

  function deliver(
    { refreshToken, ...session }: Session,
    byCookie: boolean | undefined,
    reply: FastifyReply,
  ): wire.SessionReply {
    if (!byCookie) return { ...session, refreshToken };
    setRefreshCookie(reply, refreshToken, settings.PUBLIC_URL);
    return session;
  }

  const sessionFor = async (email: string) =>
    openSession(services, await findOrCreateLearner(services, { email }));

  app.get(
    '/auth/options',
    {
      ...PUBLIC,
      schema: {
        summary: 'The ways to sign in that this server offers, and its legal pages',
        response: { 200: wire.signInOptionsSchema },
      },
    },
    () => ({
      appleWebClientId: appleWebClientId(services),
      termsUrl: services.settings.TERMS_URL,
      privacyUrl: services.settings.PRIVACY_URL,
    }),
  );

  app.post(
    '/auth/magic-link',
    {
      ...PUBLIC,
      schema: {
        summary: 'Mail a sign-in link and code; the same 202 for any valid address',
        body: wire.magicLinkRequestSchema,
      },
    },
    async ({ body, ip, log }, reply) => {
      const { token, code } = await issueLink(services, body.email, ip);
      try {
        await services.mailer.send(
          signInMail(
            body.email,
            `${settings.PUBLIC_URL}${LANDING_PAGES[body.opens]}?token=${token}`,
            code,
          ),
        );
      } catch (error) {
        // A mail server's own words often quote the address.
        log.error({ code: describeError(error).code }, 'The sign-in mail was not sent');
        await withdrawLink(services, token);
        throw new Refusal(
          503,
          'mail_failed',
          'We could not send the email. Check the address and try again.',
        );
      }
      return reply.status(202).send({ sent: true });
    },
  );

  app.post(
    '/auth/verify',
    {
      ...PUBLIC,
      schema: { summary: 'Spend a link’s token', body: wire.verifyRequestSchema, response },
    },
    async ({ body }, reply) =>
      deliver(await sessionFor(await spendLink(services, body.token)), body.cookie, reply),
  );

  app.post(
    '/auth/code',
    {
      ...PUBLIC,
      schema: { summary: 'Spend the code from the mail', body: wire.codeRequestSchema, response },
    },
    async ({ body }, reply) => {
      await spendCode(services, body.email, body.code);
      return deliver(await sessionFor(body.email), body.cookie, reply);
    },
  );

  app.post(
    '/auth/apple',
    {
      ...PUBLIC,
      schema: {
        summary: 'Sign in with Apple; the code lets deletion revoke the grant',
        body: wire.appleRequestSchema,
        response,
      },
    },
    async ({ body, log }, reply) => {
      const signIn = await signInWithApple(services, body.identityToken, body.nonce);
      const session = await openSession(services, signIn.learner);
      await keepGrant(services, signIn, body.authorizationCode).catch(err =>
        log.error({ err }, 'The Apple grant was not kept'),
      );
      return deliver(session, body.cookie, reply);
    },
  );

  app.post(
    '/auth/refresh',
    {
      ...PUBLIC,
      schema: {
        summary: 'Trade a refresh token for new tokens',
        body: wire.refreshRequestSchema.nullish(),
        response,
      },
    },
    async (request, reply) => {
      const { refreshToken, cookie } = request.body ?? {};
      const token = refreshToken ?? refreshCookieOf(request);
      if (!token) throw signedOut();
      // What came from the cookie goes back into it, so that no script can ask for it in a body.
      return deliver(await rotateSession(services, token), cookie || !refreshToken, reply);
    },
  );

  app.post(
    '/auth/sign-out',
    {
      ...PUBLIC,
      schema: {
        summary: 'Revoke this device’s tokens; 204',
        body: wire.refreshRequestSchema.nullish(),
      },
    },
    async (request, reply) => {
      const token =
        request.body?.refreshToken ?? refreshCookieOf(request) ?? bearerTokenOf(request);
      if (token) await revokeFamily(services, token);
      return clearRefreshCookie(reply).status(204).send();
    },
  );
};
