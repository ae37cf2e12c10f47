import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import { useTranslation } from 'react-i18next';
import type { Lesson } from '../../../../core/content/schema';
import { Icon } from '../../../components/Icon';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { radius, space, themedStyles } from '../../../theme';

/** Unlike `Chip`, it is set flush left, since a lesson's title often wraps. */
export function LessonChip({ lesson: { id, title } }: { lesson: Lesson }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  return (
    <Touchable
      aria-label={t('coach.lesson', { title })}
      onPress={() => navigation.navigate('Lesson', { lessonId: id })}
      style={styles.chip}
    >
      <Icon icon={BookOpen} size={16} color="accent" />
      <Text variant="label" weight="semiBold">
        {title}
      </Text>
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  chip: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.sm,
    paddingVertical: space.xs,
    paddingHorizontal: space.row,
    borderRadius: radius.row,
    borderWidth: 1,
    borderColor: colors.accentEdge,
    backgroundColor: colors.accentTint,
  },
}));
