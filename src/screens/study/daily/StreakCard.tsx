import { range } from 'es-toolkit';
import Check from 'lucide-react-native/icons/check';
import Flame from 'lucide-react-native/icons/flame';
import moment from 'moment';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { dateOfDay, dayNumber, type LocalDate } from '../../../../core/time/dates';
import { CreamCard } from '../../../components/Card';
import { Icon, IconDisc } from '../../../components/Icon';
import { Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useLedger, useStreak } from '../../../hooks/useLedger';
import { radius, themedStyles } from '../../../theme';

const DAYS_SHOWN = 7;
const DISC = 30;

/** The streak, over the week that ends on `date`. */
export function StreakCard({ date }: { date: LocalDate }) {
  const { t } = useTranslation();
  const { streak } = useStreak();
  const { studyDays } = useLedger().standing;
  const end = dayNumber(date) + 1;
  return (
    <CreamCard>
      <Row gap="sm" justify="center">
        <Icon icon={Flame} color="orange" size={28} filled />
        <Text variant="subtitle" weight="bold">
          {t('dailyTen.streak', { count: streak })}
        </Text>
      </Row>
      <Row gap="xs">
        {range(end - DAYS_SHOWN, end).map(day => (
          <Weekday key={day} date={dateOfDay(day)} studied={studyDays.includes(day)} />
        ))}
      </Row>
    </CreamCard>
  );
}

function Weekday({ date, studied }: { date: LocalDate; studied: boolean }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const day = moment(date).format('dddd');
  return (
    <Stack
      grow
      gap="xs"
      align="center"
      accessible
      role="img"
      aria-label={t(studied ? 'dailyTen.studied' : 'dailyTen.notStudied', { day })}
    >
      {studied ? <IconDisc icon={Check} tone="ink" size={DISC} /> : <View style={styles.ring} />}
      <Text variant="caption">{day.charAt(0)}</Text>
    </Stack>
  );
}

const useStyles = themedStyles(colors => ({
  ring: {
    width: DISC,
    aspectRatio: 1,
    borderRadius: radius.round,
    backgroundColor: colors.track,
  },
}));
