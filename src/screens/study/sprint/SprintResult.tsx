import Trophy from 'lucide-react-native/icons/trophy';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import type { Flashcard } from '../../../../core/content/schema';
import { sprintAccuracy, type SprintCount } from '../../../../core/study/sprint';
import { SECOND } from '../../../../core/time/dates';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Header } from '../../../components/Header';
import { Page } from '../../../components/Page';
import { SectionTitle } from '../../../components/SectionTitle';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useShortcuts } from '../../../hooks/useShortcuts';
import { Cheer } from '../run/Cheer';
import { Figures } from '../run/Figures';
import { tally } from './tally';

/** A thumb is still tapping when the minute ends, just where these buttons appear. */
const BRAKING_TIME = SECOND;

interface SprintResultProps {
  count: SprintCount;
  misses: Flashcard[];
  bestBefore: number;
  onAgain: () => void;
  onChangeDeck: () => void;
}

export function SprintResult({
  count,
  misses,
  bestBefore,
  onAgain,
  onChangeDeck,
}: SprintResultProps) {
  const { t } = useTranslation();
  const [braking, setBraking] = useState(true);
  const isBest = count.correct > bestBefore;

  useEffect(() => {
    const timer = setTimeout(() => setBraking(false), BRAKING_TIME);
    return () => clearTimeout(timer);
  }, []);
  useShortcuts(braking ? {} : { Enter: onAgain });

  return (
    <Page
      header={<Header title={t('navigation.Sprint')} parent="/study" />}
      actions={
        <Row align="stretch">
          <Button
            grow
            variant="outlined"
            disabled={braking}
            label={t('sprint.result.change')}
            onPress={onChangeDeck}
          />
          <Button grow disabled={braking} label={t('sprint.result.again')} onPress={onAgain} />
        </Row>
      }
    >
      <Cheer
        drawing={isBest ? 'trophy' : 'chart'}
        title={t('sprint.result.title', { count: count.correct })}
        message={tally(count, t)}
      />
      {(isBest || bestBefore > 0) && (
        <Row justify="center">
          <Badge
            tone={isBest ? 'gold' : 'ink'}
            icon={Trophy}
            label={isBest ? t('sprint.result.newBest') : t('sprint.best', { count: bestBefore })}
          />
        </Row>
      )}
      <Figures
        figures={[
          { label: t('sprint.result.rate'), value: count.cards },
          {
            label: t('sprint.result.accuracy'),
            value: t('sprint.result.percent', { percent: sprintAccuracy(count) }),
          },
        ]}
      />
      {misses.length > 0 && (
        <>
          <SectionTitle title={t('sprint.result.missed')} />
          <Card role="list">
            {misses.map(({ id, front, back }) => (
              <View key={id} accessible role="listitem">
                <Text variant="strong">{back}</Text>
                <Text variant="small" color="secondary">
                  {front}
                </Text>
              </View>
            ))}
          </Card>
        </>
      )}
    </Page>
  );
}
