import type { FastifyReply, FastifyRequest } from 'fastify';
import { SECOND } from '../../core/time/dates';
import { REFRESH_LIFE } from './tokens';

const NAME = 'celerate_refresh';
const SCOPE = { path: '/auth', httpOnly: true, sameSite: 'strict' } as const;

export const refreshCookieOf = (request: FastifyRequest) => request.cookies[NAME];
export const clearRefreshCookie = (reply: FastifyReply) => reply.clearCookie(NAME, SCOPE);

export function setRefreshCookie(
  reply: FastifyReply,
  refreshToken: string,
  publicUrl: string,
): void {
  reply.setCookie(NAME, refreshToken, {
    ...SCOPE,
    secure: publicUrl.startsWith('https:'),
    maxAge: REFRESH_LIFE / SECOND,
  });
}
