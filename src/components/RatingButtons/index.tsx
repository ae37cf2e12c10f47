import type { TFunction } from 'i18next';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GRADES, type Grade } from '../../../core/review/sm2';
import type { Shortcuts } from '../../hooks/useShortcuts';
import { space, useLayout, useTextScale, useTheme } from '../../theme';
import { Row } from '../Stack';
import { Text } from '../Text';
import { Touchable } from '../Touchable';

interface RatingButtonsProps {
  /** The days until the card would return after this grade. */
  intervalDays: (grade: Grade) => number;
  onRate: (grade: Grade) => void;
}

const RATINGS = [
  { name: 'again', tone: 'danger' },
  { name: 'hard', tone: 'warning' },
  { name: 'good', tone: 'success' },
  { name: 'easy', tone: 'info' },
] as const;

const NARROWEST_BUTTON = 56;

/** For `useShortcuts`: 1 to 4 rate from Again to Easy. */
export const ratingShortcuts = (onRate: RatingButtonsProps['onRate']): Shortcuts =>
  Object.fromEntries(RATINGS.map(({ name }, place) => [place + 1, () => onRate(GRADES[name])]));

function shortInterval(days: number, t: TFunction) {
  if (days < 100) return t('flashcard.days', { count: days });
  if (days < 365) return t('flashcard.months', { count: Math.round(days / 30) });
  return t('flashcard.years', { count: Math.round(days / 36.5) / 10 });
}

export function RatingButtons({ intervalDays, onRate }: RatingButtonsProps) {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const room = useLayout().width - 2 * space.md;
  const needed = RATINGS.length * (NARROWEST_BUTTON * useTextScale() + space.sm);
  // Four abreast or two by two, never three and one.
  const flexBasis = needed <= room ? 0 : '40%';
  return (
    <Row wrap gap="sm" align="stretch" role="group" aria-label={t('flashcard.rate')}>
      {RATINGS.map(({ name, tone }) => {
        const rating = t(`flashcard.rating.${name}`);
        const interval = shortInterval(intervalDays(GRADES[name]), t);
        return (
          <Touchable
            key={name}
            guarded
            aria-label={t('flashcard.ratingLabel', { rating, interval })}
            onPress={() => onRate(GRADES[name])}
            style={[
              styles.button,
              { flexBasis, borderColor: colors[tone], backgroundColor: colors[`${tone}Tint`] },
            ]}
          >
            <Text variant="strong" color={tone} center>
              {rating}
            </Text>
            <Text variant="caption" color="secondary" center>
              {interval}
            </Text>
          </Touchable>
        );
      })}
    </Row>
  );
}

const styles = StyleSheet.create({
  button: { flexGrow: 1, paddingTop: 2, paddingBottom: space.xs, borderWidth: 1 },
});
