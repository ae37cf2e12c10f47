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
import { radius, size, space, themedStyles } from '../../theme';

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
  return (
    <Card onPress={() => navigation.navigate('Lesson', { lessonId: lesson.id })} style={styles.row}>
      <View style={[styles.disc, read && styles.read]}>
        <Text variant="label" weight="bold" color={read ? 'text' : 'onGold'}>
          {task?.code}
        </Text>
      </View>
      <Text weight="medium" grow>
        {lesson.title}
      </Text>
      {read ? (
        <Badge tone="success" icon={Check} label={t('lessons.read')} />
      ) : (
        <Icon icon={ChevronRight} color="secondary" />
      )}
    </Card>
  );
});

const useStyles = themedStyles(colors => ({
  row: { flexDirection: 'row', alignItems: 'center', padding: space.row, borderRadius: radius.row },
  disc: {
    minWidth: size.control,
    minHeight: size.control,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.gold,
  },
  read: { backgroundColor: colors.muted },
}));
