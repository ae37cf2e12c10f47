import { noop } from 'es-toolkit';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, StyleSheet } from 'react-native';
import type { SignInOptions } from '../../../core/wire/auth';
import { useOnline } from '../../store/connection';
import { environment } from '../../store/environment';
import { pressOnEnter } from '../Markdown/pressOnEnter';
import { Row } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

function PageLink({ label, url }: { label: string; url: string }) {
  const open = () => Linking.openURL(url).catch(noop);
  return (
    <Touchable role="link" onPress={open} style={styles.link} {...pressOnEnter(open)}>
      <Text variant="small" color="secondary" style={styles.underlined}>
        {label}
      </Text>
    </Touchable>
  );
}

/** Whichever of the terms of use and the privacy policy the server names. */
export function LegalLinks() {
  const { t } = useTranslation();
  const online = useOnline();
  const [options, setOptions] = useState<SignInOptions>();

  useEffect(() => {
    if (!options) environment().backend.signInOptions().then(setOptions, noop);
  }, [online, options]);

  const { termsUrl, privacyUrl } = options ?? {};
  if (!termsUrl && !privacyUrl) return null;
  return (
    <Row wrap gap="lg" justify="center" style={styles.row}>
      {!!termsUrl && <PageLink label={t('common.legal.terms')} url={termsUrl} />}
      {!!privacyUrl && <PageLink label={t('common.legal.privacy')} url={privacyUrl} />}
    </Row>
  );
}

const styles = StyleSheet.create({
  row: { rowGap: 0 },
  link: { justifyContent: 'center' },
  underlined: { textDecorationLine: 'underline' },
});
