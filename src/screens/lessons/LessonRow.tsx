import { useNavigation } from '@react-navigation/native';
import Check from 'lucide-react-native/icons/check';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Lesson } from '../../../core/content/schema';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { Text } from '../../components/Text';
import { useCourse } from '../../hooks/useStudyDay';
import { radius, size, space, themedStyles, useLargeText } from '../../theme';

export const LessonRow = memo(function LessonRow({
  lesson,
  read,
}: {
  lesson: Lesson;
  read: boolean;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const task = lesson.taskIds.map(useCourse().catalog.task).find(Boolean);
  const stacked = useLargeText();
  const title = (
    <Text weight="medium" grow={!stacked} style={stacked && styles.ownLine}>
      {lesson.title}
    </Text>
  );
  return (
    <Card
      onPress={() => navigation.navigate('Lesson', { lessonId: lesson.id })}
      style={[styles.row, stacked && styles.stacked]}
    >
      <View style={[styles.disc, stacked && styles.pill, read && styles.read]}>
        <Text variant="label" weight="bold" color={read ? 'text' : 'onGold'}>
          {task?.code}
        </Text>
      </View>
      {!stacked && title}
      {read ? (
        <Badge tone="success" icon={Check} label={t('lessons.read')} />
      ) : (
        <Icon icon={ChevronRight} color="secondary" />
      )}
      {stacked && title}
    </Card>
  );
});

const useStyles = themedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', padding: space.row, borderRadius: radius.row },
  stacked: { flexWrap: 'wrap', justifyContent: 'space-between', rowGap: space.xs },
  ownLine: { width: '100%' },
  disc: {
    minWidth: size.control,
    minHeight: size.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.gold,
  },
  pill: { paddingHorizontal: space.md },
  read: { backgroundColor: colors.muted },
}));
