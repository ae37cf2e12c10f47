import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { NewQuestionEstimate } from '../../../core/readiness/newQuestions';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { radius, space, themedStyles } from '../../theme';

const DOT = 12;
const NEEDLE = 3;
const MARKS = [0, 50, 100];

/** Both scores on one scale. The words beside it say the same, so screen readers skip it. */
export function RangeScale({
  estimate,
  ready,
}: {
  estimate: NewQuestionEstimate;
  ready: number | null;
}) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { score, low, high } = estimate;
  return (
    <Stack gap="sm" aria-hidden>
      <View style={styles.track}>
        <View style={[styles.range, styles.placed, { left: `${low}%`, width: `${high - low}%` }]} />
        <View style={[styles.dot, styles.placed, { left: `${score}%`, marginLeft: -DOT / 2 }]} />
        {ready !== null && (
          <View
            style={[styles.needle, styles.placed, { left: `${ready}%`, marginLeft: -NEEDLE / 2 }]}
          />
        )}
      </View>
      <Row justify="space-between">
        {MARKS.map(mark => (
          <Text key={mark} variant="caption" color="secondary">
            {mark}
          </Text>
        ))}
      </Row>
      <Row wrap style={styles.legend}>
        <Row gap="sm" style={styles.entry}>
          <View style={[styles.range, styles.swatch]}>
            <View style={styles.dot} />
          </View>
          <Text variant="caption">{t('readiness.fresh.rangeLegend')}</Text>
        </Row>
        {ready !== null && (
          <Row gap="sm">
            <View style={[styles.needle, styles.short]} />
            <Text variant="caption">{t('readiness.score.title')}</Text>
          </Row>
        )}
      </Row>
    </Stack>
  );
}

const useStyles = themedStyles(colors => ({
  track: {
    height: space.sm,
    marginTop: space.row,
    marginBottom: space.sm,
    justifyContent: 'center',
    borderRadius: radius.round,
    backgroundColor: colors.track,
  },
  placed: { position: 'absolute' },
  range: {
    height: DOT + space.sm,
    borderRadius: radius.round,
    borderWidth: 1,
    borderColor: colors.accentEdge,
    backgroundColor: colors.gold,
  },
  dot: { width: DOT, height: DOT, borderRadius: radius.round, backgroundColor: colors.onGold },
  needle: {
    width: NEEDLE,
    height: space.xl,
    borderRadius: radius.round,
    backgroundColor: colors.text,
  },
  legend: { rowGap: space.xs },
  entry: { flexShrink: 1 },
  swatch: { width: space.xl, alignItems: 'center', justifyContent: 'center' },
  short: { height: space.md },
}));
