import { useNavigation } from '@react-navigation/native';
import BookOpen from 'lucide-react-native/icons/book-open';
import Check from 'lucide-react-native/icons/check';
import { useTranslation } from 'react-i18next';
import type { MixUp, MixUpSide } from '../../../../core/study/mixUps';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Chip } from '../../../components/Chip';
import { Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useCourse } from '../../../hooks/useStudyDay';
import { radius, space, themedStyles, useLargeText, useTextScale } from '../../../theme';

const LETTER_WIDTH = 8.5;
const FEWEST_LETTERS = 14;

/** With less than this a long term would break mid-word, so the sides stack. */
function narrowestSide(...terms: string[]) {
  const lengths = terms.flatMap(term => term.split(/[\s-]/)).map(word => word.length);
  return LETTER_WIDTH * Math.max(FEWEST_LETTERS, ...lengths) + 2 * space.row;
}

export function MixUpCard({ mixUp: { sides, count, settled } }: { mixUp: MixUp }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [{ term: first }, { term: second }] = sides;
  const flexBasis = narrowestSide(first.term, second.term) * useTextScale();
  return (
    <Card style={useStyles().card}>
      <Row wrap gap="sm">
        <Badge tone={settled ? 'neutral' : 'warning'} label={t('mixUps.count', { count })} />
        {settled && <Badge tone="success" icon={Check} label={t('mixUps.settled')} />}
      </Row>
      <Row wrap gap="sm" align="stretch">
        {sides.map(side => (
          <Side key={side.term.id} {...side} flexBasis={flexBasis} />
        ))}
      </Row>
      <Button
        variant={settled ? 'outlined' : 'gold'}
        label={t('mixUps.drill')}
        aria-label={t('mixUps.drillOf', { first: first.term, second: second.term })}
        onPress={() =>
          navigation.navigate('MixUpDrill', { firstId: first.id, secondId: second.id })
        }
      />
    </Card>
  );
}

function Side({
  term: { term, definition, lessonIds },
  picked,
  flexBasis,
}: MixUpSide & { flexBasis: number }) {
  const { t } = useTranslation();
  const styles = useStyles();
  const navigation = useNavigation();
  const lessonId = lessonIds.find(useCourse().catalog.lesson);
  const large = useLargeText();
  return (
    <Stack gap="sm" style={[styles.side, large && styles.snug, { flexBasis }]}>
      <Text variant="strong" heading={2}>
        {term}
      </Text>
      <Text variant="small" style={styles.definition}>
        {definition}
      </Text>
      <Text variant="caption" color="secondary">
        {t('mixUps.picked', { count: picked })}
      </Text>
      {!!lessonId && (
        <Chip
          icon={BookOpen}
          label={t('mixUps.lesson')}
          aria-label={t('mixUps.lessonOn', { term })}
          onPress={() => navigation.navigate('Lesson', { lessonId })}
        />
      )}
    </Stack>
  );
}

const useStyles = themedStyles(colors => ({
  card: { padding: space.row },
  side: {
    flexGrow: 1,
    flexShrink: 1,
    padding: space.row,
    borderRadius: radius.row,
    backgroundColor: colors.muted,
  },
  snug: { paddingHorizontal: space.sm },
  definition: { flexGrow: 1 },
}));
