import MailCheck from 'lucide-react-native/icons/mail-check';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { MINUTE } from '../../../core/time/dates';
import { LINK_LIFE } from '../../../core/wire/limits';
import { Button } from '../../components/Button';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import type { ScreenProps } from '../../navigation/routes';
import { useSession, type MailedLink } from '../../store/session';
import { signInWithCode } from '../../store/signIn';
import { fonts, space, typeScale } from '../../theme';
import { AuthLayout } from './AuthLayout';
import { ResendButton } from './ResendButton';
import { useSubmission } from './useSubmission';

export default function LinkSentScreen({ navigation }: ScreenProps<'LinkSent'>) {
  const { t } = useTranslation();
  const mailed = useSession(state => state.mailed);
  useEffect(() => {
    if (!mailed) navigation.popTo('Welcome');
  }, [mailed, navigation]);
  if (!mailed) return null;

  const subtitle = (
    <>
      {t('auth.sent.lead')}
      <Text weight="semiBold">{`\n${mailed.email}\n`}</Text>
      {t('auth.sent.life', { minutes: LINK_LIFE / MINUTE })}
    </>
  );
  return (
    <AuthLayout icon={MailCheck} title={t('auth.sent.title')} subtitle={subtitle}>
      <CodeForm email={mailed.email} />
      <Stack gap="xs">
        <ResendButton key={mailed.at} {...mailed} />
        <Button
          small
          variant="quiet"
          label={t('auth.sent.changeAddress')}
          onPress={() => navigation.popTo('Welcome')}
        />
      </Stack>
    </AuthLayout>
  );
}

function CodeForm({ email }: Pick<MailedLink, 'email'>) {
  const { t } = useTranslation();
  const [code, setCode] = useState('');
  const { submit, busy, error } = useSubmission(() => signInWithCode(email, code));
  return (
    <>
      <TextField
        label={t('auth.sent.code')}
        hint={t('auth.sent.hint')}
        error={error}
        value={code}
        onChangeText={setCode}
        onSubmitEditing={submit}
        autoComplete="one-time-code"
        autoCapitalize="characters"
        autoCorrect={false}
        enterKeyHint="go"
        style={styles.code}
      />
      <Button label={t('auth.sent.submit')} busy={busy} onPress={submit} />
    </>
  );
}

const styles = StyleSheet.create({
  code: {
    fontFamily: fonts.semiBold,
    fontSize: typeScale.subtitle.fontSize,
    letterSpacing: space.xs,
    textAlign: 'center',
  },
});
