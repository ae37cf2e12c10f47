import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { mockInsight } from '../../../../core/mocks/insight';
import type { Mock } from '../../../../core/mocks/mock';
import { Card } from '../../../components/Card';
import { SectionTitle } from '../../../components/SectionTitle';
import { Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useCourse } from '../../../hooks/useStudyDay';
import { durationInWords } from '../durationInWords';
import { BarRow } from './BarRow';

const CHANGES = [
  ['wrongToRight', 'success'],
  ['rightToWrong', 'danger'],
  ['wrongToWrong', 'text'],
] as const;

export function Insight({ mock }: { mock: Mock }) {
  const { t } = useTranslation();
  const { paceMs, averageMs, overPace, quarters, changes } = mockInsight(mock, useCourse().catalog);
  const timeBar = (value: number) => ({
    value,
    max: Math.max(paceMs, averageMs ?? 0),
    figure: durationInWords(value),
  });
  return (
    <Stack>
      <SectionTitle title={t('mocks.insight.title')} />
      {averageMs === null ? (
        <Finding title={t('mocks.insight.pace')} note={t('mocks.insight.untimed')} />
      ) : (
        <Finding
          title={t('mocks.insight.pace')}
          note={t('mocks.insight.overPace', { count: overPace })}
        >
          <BarRow label={t('mocks.insight.yours')} {...timeBar(averageMs)} />
          <BarRow label={t('mocks.insight.allowed')} color="edge" {...timeBar(paceMs)} />
        </Finding>
      )}
      {quarters.length === 0 ? (
        <Finding title={t('mocks.insight.quarters')} note={t('mocks.insight.tooFew')} />
      ) : (
        <Finding title={t('mocks.insight.quarters')}>
          {quarters.map(({ correct, total }, place) => (
            <BarRow
              key={place}
              label={t('mocks.insight.quarter', { number: place + 1 })}
              figure={t('mocks.tally', { correct, total })}
              value={correct}
              max={total}
            />
          ))}
        </Finding>
      )}
      <Finding title={t('mocks.insight.changes')}>
        {CHANGES.map(([change, color]) => (
          <Row key={change} role="listitem">
            <Text variant="label" grow>
              {t(`mocks.insight.${change}`)}
            </Text>
            <Text weight="bold" color={changes[change] ? color : 'secondary'}>
              {changes[change]}
            </Text>
          </Row>
        ))}
      </Finding>
    </Stack>
  );
}

function Finding({ title, note, children }: PropsWithChildren<{ title: string; note?: string }>) {
  return (
    <Card>
      <Text variant="strong" heading={3}>
        {title}
      </Text>
      {!!children && (
        <Stack role="list" aria-label={title}>
          {children}
        </Stack>
      )}
      {!!note && (
        <Text variant="small" color="secondary">
          {note}
        </Text>
      )}
    </Card>
  );
}
