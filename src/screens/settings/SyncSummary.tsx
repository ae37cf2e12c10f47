import { useMutation } from '@tanstack/react-query';
import CloudCheck from 'lucide-react-native/icons/cloud-check';
import CloudUpload from 'lucide-react-native/icons/cloud-upload';
import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { announce } from '../../hooks/announce';
import { useUnsentLabel } from '../../hooks/useUnsentLabel';
import { useOnline } from '../../store/connection';
import { useLearner } from '../../store/learner';
import { learnerSession } from '../../store/LearnerSession';
import { queryClient } from '../../store/queryClient';

export function SyncSummary() {
  const { t } = useTranslation();
  const online = useOnline();
  const unsent = useUnsentLabel();
  const syncedAt = useLearner(state => state.lastSyncedAt);
  const failure = useLearner(state => state.syncFailure);
  const sync = useMutation(
    { mutationFn: () => learnerSession().sync(), onSuccess: () => announce(t('sync.done')) },
    queryClient,
  );
  const setback = online ? failure?.message : t('sync.offline');
  return (
    <Card>
      <ListRow
        plain
        icon={unsent ? CloudUpload : CloudCheck}
        tone={unsent ? 'warning' : 'success'}
        title={unsent ?? t('sync.nothingUnsent')}
        hint={
          syncedAt
            ? t('sync.lastSync', { time: moment(syncedAt).format('MMM D, LTS') })
            : t('sync.never')
        }
      />
      {!!setback && <Callout tone="warning" message={setback} />}
      <Button label={t('sync.now')} busy={sync.isPending} onPress={sync.mutate} />
    </Card>
  );
}
