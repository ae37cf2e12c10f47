import { useNavigation } from '@react-navigation/native';
import CalendarDays from 'lucide-react-native/icons/calendar-days';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { examCountdown } from '../../../core/readiness/pace';
import { Icon, IconDisc } from '../../components/Icon';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useStudyDay } from '../../hooks/useStudyDay';
import { radius, space, themedStyles } from '../../theme';

export function ExamSelector() {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const day = useStudyDay();
  const countdown = examCountdown(day);
  return (
    <Touchable onPress={() => navigation.navigate('Settings')} style={styles.selector}>
      <IconDisc icon={CalendarDays} tone="ink" size={36} />
      <View style={styles.words}>
        <Text variant="caption" color="secondary">
          {t('home.exam.title', { track: day.track })}
        </Text>
        <Text variant="label" weight="bold">
          {countdown.state === 'ahead'
            ? t('home.exam.ahead', { count: countdown.days })
            : t(`home.exam.${countdown.state}`)}
        </Text>
      </View>
      <Icon icon={ChevronRight} color="secondary" />
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  selector: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    padding: space.sm,
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: colors.hairline,
    backgroundColor: colors.card,
  },
  words: { flex: 1 },
}));
