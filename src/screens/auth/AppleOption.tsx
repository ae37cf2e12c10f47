import { noop } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Divider } from '../../components/Divider';
import { InlineError } from '../../components/InlineError';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useConnection } from '../../store/connection';
import { offersApple, signInWithApple } from '../../store/signIn';
import { AppleButton } from './AppleButton';
import { useSubmission } from './useSubmission';

export function AppleOption() {
  const { t } = useTranslation();
  const connected = useConnection(state => state.connected);
  const [offered, setOffered] = useState(false);
  const { submit, error } = useSubmission(signInWithApple);

  useEffect(() => {
    // If Apple cannot be reached, email is the way in.
    if (connected && !offered) offersApple().then(setOffered, noop);
  }, [connected, offered]);

  if (!offered) return null;
  const rule = (
    <Stack grow>
      <Divider />
    </Stack>
  );
  return (
    <Stack>
      <Row>
        {rule}
        <Text variant="small" color="secondary">
          {t('auth.apple.or')}
        </Text>
        {rule}
      </Row>
      <AppleButton onPress={submit} />
      {!!error && <InlineError message={error} />}
    </Stack>
  );
}
