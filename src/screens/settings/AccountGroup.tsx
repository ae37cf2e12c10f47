import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Download from 'lucide-react-native/icons/download';
import LogOut from 'lucide-react-native/icons/log-out';
import RefreshCw from 'lucide-react-native/icons/refresh-cw';
import Trash from 'lucide-react-native/icons/trash';
import User from 'lucide-react-native/icons/user';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { isRefusal } from '../../../core/refusal';
import { Divider } from '../../components/Divider';
import { InlineError } from '../../components/InlineError';
import { ListRow } from '../../components/ListRow';
import { notify } from '../../components/Notices/notify';
import { useUnsentLabel } from '../../hooks/useUnsentLabel';
import { exportData } from '../../store/account';
import { queryClient } from '../../store/queryClient';
import { useSession } from '../../store/session';
import { DeleteAccountDialog } from './DeleteAccountDialog';
import { Group } from './Group';
import { SignOutDialog } from './SignOutDialog';

export function AccountGroup() {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const email = useSession(state => state.account?.email);
  const unsent = useUnsentLabel();
  const [asking, setAsking] = useState<'signOut' | 'deletion'>();
  const close = () => setAsking(undefined);
  return (
    <Group title={t('settings.account.title')}>
      <ListRow
        plain
        icon={User}
        title={t('settings.account.signedIn')}
        hint={email ?? t('navigation.appleAccount')}
      />
      <Divider />
      <ListRow
        plain
        icon={RefreshCw}
        tone="neutral"
        title={t('navigation.SyncStatus')}
        hint={unsent ?? t('sync.nothingUnsent')}
        onPress={() => navigation.navigate('SyncStatus')}
      />
      <Divider />
      <ExportRow />
      <Divider />
      <ListRow
        plain
        icon={LogOut}
        tone="neutral"
        title={t('settings.signOut.action')}
        onPress={() => setAsking('signOut')}
      />
      <Divider />
      <ListRow
        plain
        icon={Trash}
        tone="danger"
        title={t('settings.deletion.action')}
        onPress={() => setAsking('deletion')}
      />
      {asking === 'signOut' && <SignOutDialog onClose={close} />}
      {asking === 'deletion' && <DeleteAccountDialog onClose={close} />}
    </Group>
  );
}

function ExportRow() {
  const { t } = useTranslation();
  const { mutate, isPending, error } = useMutation(
    { mutationFn: exportData, onSuccess: () => notify(t('settings.account.exported'), 'success') },
    queryClient,
  );
  return (
    <>
      <ListRow
        plain
        icon={Download}
        tone="neutral"
        title={t('settings.account.export')}
        hint={t(isPending ? 'settings.account.exporting' : 'settings.account.exportHint')}
        onPress={() => isPending || mutate()}
      />
      {error && (
        <InlineError
          message={isRefusal(error) ? error.message : t('settings.account.exportFailed')}
        />
      )}
    </>
  );
}
