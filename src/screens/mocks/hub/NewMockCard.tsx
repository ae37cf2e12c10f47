import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import Timer from 'lucide-react-native/icons/timer';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { mockFormat } from '../../../../core/mocks/formats';
import { isRefusal } from '../../../../core/refusal';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Confirmation } from '../../../components/Dialog';
import { InlineError } from '../../../components/InlineError';
import { Text } from '../../../components/Text';
import { useQuotas } from '../../../hooks/useLedger';
import { useCourse } from '../../../hooks/useStudyDay';
import { startMock } from '../../../store/mocks';
import { openPaywall } from '../../../store/paywall';
import { queryClient } from '../../../store/queryClient';
import { MockCard } from './MockCard';

export function NewMockCard({ kind }: { kind: 'quick' | 'full' }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { track } = useCourse();
  const { fullMocks } = useQuotas();
  const left = kind === 'full' ? fullMocks : Infinity;
  const [confirming, setConfirming] = useState(false);
  const offerUpgrade = () => openPaywall('fullMocks', () => setConfirming(true));

  const start = useMutation(
    {
      mutationFn: () => startMock(kind),
      onSuccess: mockId => navigation.navigate('MockRunner', { mockId }),
      onError(error) {
        setConfirming(false);
        if (isRefusal(error, 'quota_exceeded')) offerUpgrade();
      },
    },
    queryClient,
  );

  const ask = () => {
    if (kind === 'quick') start.mutate();
    else if (left > 0) setConfirming(true);
    else offerUpgrade();
  };

  return (
    <>
      <MockCard kind={kind}>
        <Text variant="small">{t(left > 0 ? `mocks.hub.about.${kind}` : 'mocks.hub.used')}</Text>
        <Badge
          tone="gold"
          label={
            left === Infinity ? t('mocks.hub.unlimited') : t('mocks.hub.left', { count: left })
          }
        />
        {start.error && !isRefusal(start.error, 'quota_exceeded') && (
          <InlineError message={start.error.message} />
        )}
        <Button guarded label={t(`mocks.hub.start.${kind}`)} busy={start.isPending} onPress={ask} />
      </MockCard>
      <Confirmation
        visible={confirming}
        icon={Timer}
        title={t('mocks.hub.confirm.title')}
        message={t('mocks.hub.confirm.timing', { ...mockFormat(kind, track) })}
        confirmLabel={t('mocks.hub.confirm.start')}
        busy={start.isPending}
        onConfirm={() => start.mutate()}
        onClose={() => setConfirming(false)}
      >
        {left !== Infinity && (
          <Text variant="strong" center>
            {t('mocks.hub.confirm.charge')}
          </Text>
        )}
      </Confirmation>
    </>
  );
}
