import { useTranslation } from 'react-i18next';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { Disclosure } from '../Disclosure';

/** A chart's points as text, newest first. */
export function Numbers({ rows }: { rows: { when: string; value: string | number }[] }) {
  const { t } = useTranslation();
  return (
    <Disclosure label={t('progress.numbers')}>
      {[...rows].reverse().map(({ when, value }, index) => (
        <Row key={index} accessible>
          <Text variant="small" color="secondary" grow>
            {when}
          </Text>
          <Text variant="label">{value}</Text>
        </Row>
      ))}
    </Disclosure>
  );
}
