import { generateKeyPairSync } from 'node:crypto';
import { expect, test } from 'vitest';
import { readSettings } from './settings';

const REQUIRED = {
  DATABASE_URL: 'postgresql:///celerate?host=/run/postgresql',
  PUBLIC_URL: 'https://celerate.example/',
  SMTP_URL: 'smtps://mail.example',
  MAIL_FROM: 'Celerate <hello@celerate.example>',
};

test('settings are read as people type them', () => {
  expect(
    readSettings({
      ...REQUIRED,
      EDITOR_EMAILS: ' Ann@Example.com, bo@example.com,',
      TRUST_PROXY: 'TRUE',
      COACH_MODEL_URL: '',
    }),
  ).toMatchObject({
    PORT: 3000,
    PUBLIC_URL: 'https://celerate.example',
    EDITOR_EMAILS: ['ann@example.com', 'bo@example.com'],
    TRUST_PROXY: true,
  });
});

test('one message names every setting at fault, and quotes no value', () => {
  const read = () =>
    readSettings({
      ...REQUIRED,
      DATABASE_URL: 'mysql://root:secret@db',
      SMTP_URL: undefined,
      PORT: 'eighty',
    });
  expect(read).toThrow(/DATABASE_URL: .*\n.*PORT: .*\n.*SMTP_URL: /);
  expect(read).not.toThrow(/secret/);
});

test.each(['example.com/legal', '/legal', 'mailto:law@example.com', 'javascript:void(0)'])(
  'a legal page cannot be at %s',
  address => {
    expect(() => readSettings({ ...REQUIRED, TERMS_URL: address, PRIVACY_URL: address })).toThrow(
      /TERMS_URL: Give an address.*\n.*PRIVACY_URL: Give an address/,
    );
  },
);

test('a coach model needs both its address and its name', () => {
  expect(() => readSettings({ ...REQUIRED, COACH_MODEL_URL: 'http://localhost:8080/v1' })).toThrow(
    /COACH_MODEL_NAME: Required/,
  );
  expect(() => readSettings({ ...REQUIRED, COACH_MODEL_KEY: 'key' })).toThrow(
    /COACH_MODEL_URL: Required/,
  );
});

const keyOn = (namedCurve: string) =>
  String(
    generateKeyPairSync('ec', { namedCurve }).privateKey.export({ type: 'pkcs8', format: 'pem' }),
  );
const APPLE = {
  APPLE_TEAM_ID: 'ABCDE12345',
  APPLE_KEY_ID: 'FGHIJ67890',
  APPLE_PRIVATE_KEY: keyOn('P-256'),
};
const withApple = (changes: Record<string, string>) =>
  readSettings({ ...REQUIRED, ...APPLE, ...changes });

test.each(Object.keys(APPLE))('Apple’s other two settings need a valid %s', name => {
  expect(() => withApple({ [name]: '' })).toThrow(`${name}: Set all of`);
  expect(() => withApple({ [name]: 'AuthKey.p8' })).toThrow(`${name}: Give the`);
});

test('Apple’s key may be on one line, and must suit ES256', () => {
  const oneLine = withApple({ APPLE_PRIVATE_KEY: APPLE.APPLE_PRIVATE_KEY.replaceAll('\n', '\\n') });
  expect(oneLine.APPLE_PRIVATE_KEY?.export({ type: 'pkcs8', format: 'pem' })).toBe(
    APPLE.APPLE_PRIVATE_KEY,
  );
  expect(() => withApple({ APPLE_PRIVATE_KEY: keyOn('P-384') })).toThrow(
    /attention:\n {2}APPLE_PRIVATE_KEY: Give the whole text of the .p8 file from Apple$/,
  );
});
