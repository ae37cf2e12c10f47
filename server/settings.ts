import { createPrivateKey } from 'node:crypto';
import { attempt } from 'es-toolkit';
import * as z from 'zod';
import { emailSchema } from '../core/wire/auth';

const list = (item: z.ZodType<string, string>) =>
  z
    .string()
    .default('')
    .transform(text => text.split(/[,;\s]+/).filter(Boolean))
    .pipe(z.array(item));

const address = (protocol: RegExp, example: string) =>
  z.url({ protocol, error: `Give an address such as ${example}` });

/** `true`, `false` or the proxies' addresses. */
const trustProxy = z.union(
  [z.stringbool(), list(z.union([z.ipv4(), z.ipv6(), z.cidrv4(), z.cidrv6()]))],
  'Give true, false or a list of proxy addresses',
);

const appleId = z
  .string()
  .trim()
  .regex(/^[A-Z0-9]{10}$/, 'Give the 10 capitals and digits that Apple shows');

/** Many hosts keep a setting on one line, so `\n` may stand for a line break. */
const applePrivateKey = z.string().transform((pem, context) => {
  const [, key] = attempt(() => createPrivateKey(pem.trim().replaceAll('\\n', '\n')));
  if (key?.asymmetricKeyDetails?.namedCurve === 'prime256v1') return key;
  context.addIssue('Give the whole text of the .p8 file from Apple');
  return z.NEVER;
});

const settingsSchema = z.object({
  DATABASE_URL: z
    .string('Required')
    .regex(
      /^postgres(ql)?:\/\//,
      'Give an address such as postgres://user:password@localhost:5432/celerate',
    ),
  PORT: z.coerce.number().int().min(0).max(65_535).default(3000),
  HOST: z.string().default('127.0.0.1'),
  PUBLIC_URL: address(/^https?$/, 'https://celerate.example').transform(url => new URL(url).origin),
  SMTP_URL: address(/^smtps?$/, 'smtps://user:password@mail.example:465'),
  MAIL_FROM: z
    .string('Required')
    .includes('@', 'Give a sender such as Celerate <hello@celerate.example>'),
  EDITOR_EMAILS: list(emailSchema),
  APPLE_CLIENT_IDS: list(z.string()),
  APPLE_TEAM_ID: appleId.optional(),
  APPLE_KEY_ID: appleId.optional(),
  APPLE_PRIVATE_KEY: applePrivateKey.optional(),
  TERMS_URL: address(/^https?$/, 'https://example.com/terms').optional(),
  PRIVACY_URL: address(/^https?$/, 'https://example.com/privacy').optional(),
  COACH_MODEL_URL: address(/^https?$/, 'http://localhost:11434/v1').optional(),
  COACH_MODEL_NAME: z.string().trim().optional(),
  COACH_MODEL_KEY: z.string().trim().optional(),
  TRUST_PROXY: trustProxy.default(false),
});

const APPLE_KEY_SETTINGS = ['APPLE_TEAM_ID', 'APPLE_KEY_ID', 'APPLE_PRIVATE_KEY'] as const;

/** Half of a group of settings would leave its feature off, and say nothing. */
const checkedSettings = settingsSchema.superRefine((settings, context) => {
  function demand(names: readonly (keyof Settings)[], message: string): void {
    for (const name of names)
      if (!settings[name]) context.addIssue({ code: 'custom', path: [name], message });
  }
  if (settings.COACH_MODEL_URL ?? settings.COACH_MODEL_NAME ?? settings.COACH_MODEL_KEY)
    demand(['COACH_MODEL_URL', 'COACH_MODEL_NAME'], 'Required to use a coach model');
  if (APPLE_KEY_SETTINGS.some(name => settings[name]))
    demand(APPLE_KEY_SETTINGS, `Set all of ${APPLE_KEY_SETTINGS.join(', ')}, or none`);
});

export type Settings = z.infer<typeof settingsSchema>;

/** A fault that the operator can mend, told without a stack trace. */
export class StartupError extends Error {}

export function readSettings(environment: Record<string, string | undefined>): Settings {
  const given = Object.entries(environment).filter(([, value]) => value?.trim());
  const { data, error } = checkedSettings.safeParse(Object.fromEntries(given));
  if (!error) return data;
  throw new StartupError(
    [
      'These settings need attention:',
      ...error.issues.map(({ path, message }) => `  ${String(path[0])}: ${message}`),
    ].join('\n'),
  );
}
