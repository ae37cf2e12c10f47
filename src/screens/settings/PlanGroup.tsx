import CreditCard from 'lucide-react-native/icons/credit-card';
import Crown from 'lucide-react-native/icons/crown';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Sprout from 'lucide-react-native/icons/sprout';
import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';
import { ALLOWANCES } from '../../../core/account/allowances';
import { Button } from '../../components/Button';
import { Divider } from '../../components/Divider';
import { ListRow } from '../../components/ListRow';
import { OutcomeNote } from '../../components/Paywall/OutcomeNote';
import { useCheckout } from '../../components/Paywall/useCheckout';
import { Text } from '../../components/Text';
import { hasBilling, useLatestPaidPeriod } from '../../store/billing';
import { useLearner } from '../../store/learner';
import { openPaywall } from '../../store/paywall';
import { Group } from './Group';

const openSubscriptions = Platform.select({
  ios: () => Linking.openURL('https://apps.apple.com/account/subscriptions'),
  android: () => Linking.openURL('https://play.google.com/store/account/subscriptions'),
});

export function PlanGroup() {
  const { t } = useTranslation();
  const isPro = useLearner(state => state.plan === 'pro');
  const latest = useLatestPaidPeriod();
  const date = latest && moment(latest.until).format('LL');
  return (
    <Group title={t('settings.plan.title')}>
      {isPro ? (
        <ListRow
          plain
          icon={Crown}
          title={t('settings.plan.pro')}
          hint={t(`settings.plan.${latest?.period ?? 'granted'}`, { date })}
        />
      ) : (
        <>
          <ListRow
            plain
            icon={Sprout}
            tone="neutral"
            title={t('settings.plan.free')}
            hint={t('settings.plan.freeHint', ALLOWANCES.free)}
          />
          {latest && <Text variant="small">{t('settings.plan.ended', { date })}</Text>}
          <Button
            variant="gold"
            label={t('settings.plan.upgrade')}
            onPress={() => openPaywall('upgrade')}
          />
        </>
      )}
      {!!latest?.period && (
        <>
          <Divider />
          <ListRow
            plain
            icon={CreditCard}
            tone="neutral"
            title={t('settings.plan.manage')}
            hint={t('settings.plan.manageHint')}
            onPress={openSubscriptions}
          />
        </>
      )}
      <Divider />
      {/* A change of plan makes the last try's note stale. */}
      <RestoreRow key={latest?.until} />
    </Group>
  );
}

function RestoreRow() {
  const { t } = useTranslation();
  const { restore, busy, outcome } = useCheckout();
  const row = {
    plain: true,
    icon: RotateCcw,
    tone: 'neutral',
    title: t('paywall.restore'),
  } as const;
  if (!hasBilling()) return <ListRow {...row} hint={t('paywall.unavailable')} />;
  return (
    <>
      <ListRow {...row} hint={busy ? t('paywall.restoring') : undefined} onPress={restore} />
      <OutcomeNote outcome={outcome} />
    </>
  );
}
