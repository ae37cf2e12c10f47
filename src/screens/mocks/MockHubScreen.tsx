import WifiOff from 'lucide-react-native/icons/wifi-off';
import { useTranslation } from 'react-i18next';
import { openMockOf } from '../../../core/mocks/mock';
import { Header } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { Page } from '../../components/Page';
import { useStudyDay } from '../../hooks/useStudyDay';
import { useOnline } from '../../store/connection';
import { OpenMockCard } from './hub/MockCard';
import { NewMockCard } from './hub/NewMockCard';
import { PastResults } from './hub/PastResults';

const OFFERED = ['quick', 'full'] as const;

export default function MockHubScreen() {
  const { t } = useTranslation();
  const { ledger, track } = useStudyDay();
  const online = useOnline();
  const starter = openMockOf(ledger, 'starter', track);
  return (
    <Page header={<Header title={t('navigation.MockHub')} />}>
      {!online && (
        <ListRow
          icon={WifiOff}
          tone="warning"
          title={t('mocks.hub.offline')}
          hint={t('mocks.hub.offlineHint')}
        />
      )}
      {starter && <OpenMockCard mock={starter} />}
      {OFFERED.map(kind => {
        const open = openMockOf(ledger, kind, track);
        return open ? (
          <OpenMockCard key={kind} mock={open} />
        ) : (
          <NewMockCard key={kind} kind={kind} />
        );
      })}
      <PastResults />
    </Page>
  );
}
