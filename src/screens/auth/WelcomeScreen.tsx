import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { LegalLinks } from '../../components/LegalLinks';
import { Text } from '../../components/Text';
import { TextField } from '../../components/TextField';
import type { ScreenProps } from '../../navigation/routes';
import { useSession } from '../../store/session';
import { requestLink } from '../../store/signIn';
import { AppleOption } from './AppleOption';
import { AuthLayout } from './AuthLayout';
import { useSubmission } from './useSubmission';

export default function WelcomeScreen({ navigation }: ScreenProps<'Welcome'>) {
  const { t } = useTranslation();
  const { lastEnd, mailed } = useSession();
  const [email, setEmail] = useState(mailed?.email ?? '');
  const enterCode = () => navigation.navigate('LinkSent');
  const { submit, busy, error } = useSubmission(() => requestLink(email).then(enterCode));

  return (
    <AuthLayout title={t('common.appName')} subtitle={t('common.tagline')}>
      {lastEnd && lastEnd !== 'signedOut' && <Callout message={t(`auth.welcome.${lastEnd}`)} />}
      <TextField
        label={t('auth.welcome.email')}
        placeholder={t('auth.welcome.placeholder')}
        hint={t('auth.welcome.hint')}
        error={error}
        value={email}
        onChangeText={setEmail}
        onSubmitEditing={submit}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        enterKeyHint="send"
      />
      <Button label={t('auth.welcome.send')} busy={busy} onPress={submit} />
      {mailed && (
        <Button small variant="quiet" label={t('auth.welcome.haveCode')} onPress={enterCode} />
      )}
      <AppleOption />
      <Text variant="caption" color="secondary" center>
        {t('settings.disclaimers.independent')}
      </Text>
      <LegalLinks />
    </AuthLayout>
  );
}
