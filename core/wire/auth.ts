import * as z from 'zod';

/** Crockford's base 32, which has no I, L, O or U to misread. */
export const CODE_ALPHABET = '0123456789ABCDEFGHJKMNPQRSTVWXYZ';
export const CODE_LENGTH = 8;

const BAD_ADDRESS = 'Enter an email address such as name@example.com';
export const emailSchema = z
  .string()
  .trim()
  .toLowerCase()
  .max(254, BAD_ADDRESS)
  .check(z.email(BAD_ADDRESS));

export const codeSchema = z
  .string()
  .max(40)
  .overwrite(typed =>
    typed
      .toUpperCase()
      .replace(/[^A-Z0-9]/g, '')
      .replace(/O/g, '0')
      .replace(/[IL]/g, '1'),
  )
  .length(CODE_LENGTH, `The code has ${CODE_LENGTH} letters and digits`);

const token = z.string().min(1).max(200);
/** A browser asks for the refresh token in an HttpOnly cookie instead of the body. */
const delivery = { cookie: z.boolean().optional() };

export const magicLinkRequestSchema = z.object({
  email: emailSchema,
  opens: z.enum(['app', 'admin']).default('app'),
});
export const verifyRequestSchema = z.object({ token, ...delivery });
export const codeRequestSchema = z.object({ email: emailSchema, code: codeSchema, ...delivery });
export const appleRequestSchema = z.object({
  identityToken: z.string().min(1).max(8000),
  nonce: token,
  authorizationCode: z.string().min(1).max(2000).optional(),
  ...delivery,
});
export const refreshRequestSchema = z.object({ refreshToken: token.optional(), ...delivery });

export const sessionReplySchema = z.object({
  sessionToken: z.string(),
  refreshToken: z.string().optional(),
  account: z.object({ userId: z.string(), email: z.string().nullable(), editor: z.boolean() }),
});

export const signInOptionsSchema = z.object({
  appleWebClientId: z.string().nullable(),
  termsUrl: z.string().optional(),
  privacyUrl: z.string().optional(),
});

export type SessionReply = z.infer<typeof sessionReplySchema>;
export type Account = SessionReply['account'];
export type SignInOptions = z.infer<typeof signInOptionsSchema>;
