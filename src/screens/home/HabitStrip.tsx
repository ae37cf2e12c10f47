import Flame from 'lucide-react-native/icons/flame';
import Snowflake from 'lucide-react-native/icons/snowflake';
import Zap from 'lucide-react-native/icons/zap';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { ALLOWANCES } from '../../../core/account/allowances';
import { XP } from '../../../core/account/xp';
import { DAILY_GOAL } from '../../../core/ledger/post';
import { Icon } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Sheet } from '../../components/Sheet';
import { Row } from '../../components/Stack';
import { Text } from '../../components/Text';
import { Touchable } from '../../components/Touchable';
import { useLedger, useStreak } from '../../hooks/useLedger';
import { useLearner } from '../../store/learner';
import { space } from '../../theme';

/** The streak, its freezes and XP. A press explains how each is earned. */
export function HabitStrip() {
  const { t } = useTranslation();
  const { streak, freezesLeft } = useStreak();
  const { xp } = useLedger().standing;
  const plan = useLearner(state => state.plan);
  const [explained, setExplained] = useState(false);
  const habits = [
    {
      icon: Flame,
      tone: 'warning',
      title: t('home.habit.streak', { count: streak }),
      hint: t('home.habit.streakRule', { goal: DAILY_GOAL }),
    },
    {
      icon: Snowflake,
      tone: 'info',
      title: t('home.habit.freezes', { count: freezesLeft }),
      hint: t('home.habit.freezeRule', { count: ALLOWANCES[plan].freezesAWeek }),
    },
    {
      icon: Zap,
      tone: 'accent',
      title: t('home.habit.xp', { xp }),
      hint: t('home.habit.xpRule', XP),
    },
  ] as const;
  return (
    <>
      <Touchable onPress={() => setExplained(true)} style={styles.strip}>
        {habits.map(({ icon, tone, title }) => (
          <Row key={tone} gap="xs">
            <Icon icon={icon} color={tone} size={18} />
            <Text variant="label" weight="semiBold">
              {title}
            </Text>
          </Row>
        ))}
      </Touchable>
      <Sheet title={t('home.habit.title')} visible={explained} onClose={() => setExplained(false)}>
        {habits.map(habit => (
          <ListRow key={habit.tone} plain {...habit} />
        ))}
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  strip: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignContent: 'center',
    justifyContent: 'space-around',
    gap: space.sm,
    paddingVertical: space.row,
    // The target's own height is room enough around one line.
    marginVertical: -space.row,
  },
});
