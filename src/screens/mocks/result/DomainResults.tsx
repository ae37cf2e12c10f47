import { useTranslation } from 'react-i18next';
import type { MockResult } from '../../../../core/mocks/mock';
import { Card } from '../../../components/Card';
import { SectionTitle } from '../../../components/SectionTitle';
import { Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useCourse } from '../../../hooks/useStudyDay';
import { BarRow } from './BarRow';

export function DomainResults({ domains }: Pick<MockResult, 'domains'>) {
  const { t } = useTranslation();
  const { catalog } = useCourse();
  return (
    <Stack>
      <SectionTitle title={t('mocks.result.domains')} />
      <Card>
        <Stack role="list" aria-label={t('mocks.result.domains')} gap="md">
          {domains.map(({ domainId, correct, total }) => (
            <BarRow
              key={domainId}
              label={catalog.domain(domainId)?.name ?? t('mocks.result.retired')}
              figure={t('mocks.tally', { correct, total })}
              value={correct}
              max={total}
            />
          ))}
        </Stack>
      </Card>
      <Text variant="caption" color="secondary" center>
        {t('mocks.result.estimate')}
      </Text>
    </Stack>
  );
}
