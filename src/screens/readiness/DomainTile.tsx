import { useNavigation } from '@react-navigation/native';
import Target from 'lucide-react-native/icons/target';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  bandOf,
  masteryOf,
  masteryPercent,
  MIN_ATTEMPTS,
  type DomainTally,
} from '../../../core/readiness/mastery';
import { Badge } from '../../components/Badge';
import { Card } from '../../components/Card';
import { ProgressBar } from '../../components/Progress';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { radius, space, useTheme } from '../../theme';

const BAND_COLORS = {
  unrated: { fill: 'card', ink: 'secondary' },
  low: { fill: 'dangerTint', ink: 'danger' },
  middle: { fill: 'warningTint', ink: 'warning' },
  high: { fill: 'successTint', ink: 'success' },
} as const;

export function DomainTile({ tally, isNext }: { tally: DomainTally; isNext: boolean }) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const navigation = useNavigation();
  const { domain, attempts } = tally;
  const mastery = masteryOf(tally);
  const band = bandOf(mastery);
  const { fill, ink } = BAND_COLORS[band];
  return (
    <Card
      onPress={() => navigation.navigate('Practice', { domainId: domain.id })}
      style={[
        styles.tile,
        { backgroundColor: colors[fill] },
        isNext && [styles.next, { borderColor: colors.main }],
      ]}
    >
      {isNext && (
        <Row>
          <Badge tone="main" icon={Target} label={t('readiness.studyNext')} />
        </Row>
      )}
      <Stack gap="xs" style={styles.name}>
        <Text variant="label" weight="semiBold">
          {domain.name}
        </Text>
        <Text variant="caption" color="secondary">
          {t('readiness.mastery.weight', {
            code: domain.code,
            value: Math.round(100 * domain.weight),
          })}
        </Text>
      </Stack>
      <Row wrap align="baseline" justify="space-between" style={styles.figures}>
        <Text variant="title" style={styles.percent}>
          {mastery === null
            ? t('readiness.none')
            : t('readiness.percent', { value: masteryPercent(mastery) })}
        </Text>
        <Text variant="caption" weight="bold" color={ink}>
          {t(`readiness.mastery.band.${band}`)}
        </Text>
      </Row>
      <Stack aria-hidden>
        <ProgressBar label={domain.name} value={mastery ?? 0} color={ink} />
      </Stack>
      <Text variant="caption" color="secondary">
        {mastery === null
          ? t('readiness.mastery.answersOf', { attempts, needed: MIN_ATTEMPTS })
          : t('readiness.mastery.answers', { count: attempts })}
      </Text>
    </Card>
  );
}

const styles = StyleSheet.create({
  tile: { flexGrow: 1, gap: space.sm, paddingHorizontal: space.row, borderRadius: radius.row },
  next: { borderWidth: 2, margin: -1 },
  name: { flexGrow: 1 },
  figures: { gap: 0 },
  // In a narrow tile even the shortest band's name goes below, as its neighbors' do.
  percent: { minWidth: 74 },
});
