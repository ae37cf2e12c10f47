import { chunk, clamp, range } from 'es-toolkit';
import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';
import { domainTallies, weakestFirst } from '../../../core/readiness/mastery';
import { Header } from '../../components/Header';
import { Page } from '../../components/Page';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useStudyDay } from '../../hooks/useStudyDay';
import { size, useLayout, useTextScale } from '../../theme';
import { DomainTile } from './DomainTile';
import { StudyNextButton } from './StudyNextButton';

/** Room for the longest word of a domain's name, with the tile's margins. */
const COLUMN_WIDTH = 160;
const MOST_COLUMNS = 3;

export default function MasteryMapScreen() {
  const { t } = useTranslation();
  const { width } = useLayout();
  const textScale = useTextScale();
  const { ledger, catalog } = useStudyDay();
  const tallies = useMemo(() => domainTallies(ledger, catalog), [ledger, catalog]);
  const [next] = weakestFirst(tallies);
  const room = Math.min(width, size.reading);
  const columns = clamp(Math.floor(room / (COLUMN_WIDTH * textScale)), 1, MOST_COLUMNS);
  return (
    <Page
      header={<Header title={t('navigation.MasteryMap')} />}
      actions={next && <StudyNextButton domain={next} />}
    >
      <Text variant="small">{t('readiness.mastery.intro')}</Text>
      {chunk(tallies, columns).map((row, index) => (
        <Row key={index} align="stretch">
          {range(columns).map(column => {
            const tally = row[column];
            return (
              <Stack key={column} grow>
                {tally && <DomainTile tally={tally} isNext={tally.domain === next} />}
              </Stack>
            );
          })}
        </Row>
      ))}
      <Text variant="caption" color="secondary" center>
        {t('readiness.mastery.bands')}
      </Text>
    </Page>
  );
}
