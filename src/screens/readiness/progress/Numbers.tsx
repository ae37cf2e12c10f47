import { useTranslation } from 'react-i18next';
import { Row, Stack } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { useLargeText } from '../../../theme';
import { Disclosure } from '../Disclosure';

/** A chart's points as text, newest first. */
export function Numbers({ rows }: { rows: { when: string; value: string | number }[] }) {
  const { t } = useTranslation();
  const Line = useLargeText() ? Stack : Row;
  return (
    <Disclosure label={t('progress.numbers')}>
      {[...rows].reverse().map(({ when, value }, index) => (
        <Line key={index} accessible gap="xs" justify="space-between">
          <Text variant="small" color="secondary">
            {when}
          </Text>
          <Text variant="label">{value}</Text>
        </Line>
      ))}
    </Disclosure>
  );
}
