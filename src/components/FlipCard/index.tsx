import RotateCw from 'lucide-react-native/icons/rotate-cw';
import { memo, useDeferredValue, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { announce } from '../../hooks/announce';
import { radius, space, useLargeText } from '../../theme';
import { Badge } from '../Badge';
import { Card, CreamCard } from '../Card';
import { Icon } from '../Icon';
import { Offstage } from '../Offstage';
import { Row, Stack } from '../Stack';
import { Text } from '../Text';
import { Swipeable, type Swipes } from './Swipeable';
import { Turning } from './Turning';

interface FlipCardProps {
  front: string;
  back: string;
  flipped: boolean;
  onFlip: () => void;
  /** Leave out while a swipe should do nothing. */
  swipes?: Swipes;
}

/** Grows to fill its page. Import it only from screens that load lazily. */
export function FlipCard({ front, back, flipped, onFlip, swipes }: FlipCardProps) {
  const { t } = useTranslation();
  const hadSpareTime = useDeferredValue(back, '') === back;
  useEffect(() => {
    if (flipped) announce(t('flashcard.announceAnswer', { answer: back }));
  }, [flipped, back, t]);
  return (
    <Swipeable swipes={swipes} onTap={onFlip}>
      {!flipped && <Front front={front} />}
      <Offstage hidden={!flipped} style={styles.card}>
        <Turning shown={flipped} style={styles.card}>
          {(flipped || hadSpareTime) && <Back front={front} back={back} />}
        </Turning>
      </Offstage>
    </Swipeable>
  );
}

const Front = memo(function Front({ front }: Pick<FlipCardProps, 'front'>) {
  const { t } = useTranslation();
  const large = useLargeText();
  return (
    <Card style={styles.face}>
      <Badge label={t('flashcard.prompt')} tone="gold" />
      <Stack justify="center" style={styles.words}>
        <Text variant={large ? 'section' : 'subtitle'} center>
          {front}
        </Text>
      </Stack>
      <Row gap="sm">
        <Icon icon={RotateCw} size={16} color="secondary" />
        <Text variant="label" color="secondary">
          {t('flashcard.tapToFlip')}
        </Text>
      </Row>
    </Card>
  );
});

const Back = memo(function Back({ front, back }: Pick<FlipCardProps, 'front' | 'back'>) {
  const { t } = useTranslation();
  const large = useLargeText();
  return (
    <CreamCard style={styles.face}>
      <Badge label={t('flashcard.answer')} tone="main" />
      <Stack gap="md" justify="center" style={[styles.words, styles.answer]}>
        <Text color="secondary" center>
          {front}
        </Text>
        <Text variant={large ? 'section' : 'title'} center>
          {back}
        </Text>
      </Stack>
    </CreamCard>
  );
});

const styles = StyleSheet.create({
  card: { flexGrow: 1, borderRadius: radius.card },
  face: { flexGrow: 1, minHeight: 260, alignItems: 'center' },
  words: { flexGrow: 1, width: '100%', maxWidth: 480, paddingVertical: space.sm },
  answer: { paddingBottom: space.xxl },
});
