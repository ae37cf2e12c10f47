import TriangleAlert from 'lucide-react-native/icons/triangle-alert';
import WifiOff from 'lucide-react-native/icons/wifi-off';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusStrip } from '../components/StatusStrip';
import { Text } from '../components/Text';
import { useUnsentLabel } from '../hooks/useUnsentLabel';
import { useOnline } from '../store/connection';
import { useLearner } from '../store/learner';

/** The strips above the app, for as long as it is offline or its storage fails. */
export function DeviceStatus({ children }: PropsWithChildren) {
  const { t } = useTranslation();
  const online = useOnline();
  const workUnsaved = useLearner(state => state.saveFailed);
  const courseUnsaved = useLearner(state => state.course.saveFailed);
  return (
    <StatusStrip
      visible={!online}
      tone="warning"
      icon={WifiOff}
      message={t('common.offline.strip')}
      detail={<Unsent />}
    >
      <StatusStrip
        visible={workUnsaved || courseUnsaved}
        tone="danger"
        icon={TriangleAlert}
        message={t(workUnsaved ? 'sync.saveFailed' : 'sync.courseSaveFailed')}
      >
        {children}
      </StatusStrip>
    </StatusStrip>
  );
}

/** Apart from the strips, so that an answer given online redraws neither. */
function Unsent() {
  const label = useUnsentLabel();
  return (
    label && (
      <Text variant="caption" color="onGold">
        {label}
      </Text>
    )
  );
}
