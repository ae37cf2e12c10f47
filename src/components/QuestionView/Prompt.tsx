import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import type { Question } from '../../../core/content/schema';
import { Badge } from '../Badge';
import { Card } from '../Card';
import { FigureView } from '../FigureView';
import { Text } from '../Text';

export const Prompt = memo(function Prompt({ question }: { question: Question }) {
  const { t } = useTranslation();
  return (
    <>
      {!!question.vignette && (
        <Card>
          <Badge label={t('question.scenario')} tone="gold" />
          <Text>{question.vignette}</Text>
        </Card>
      )}
      {question.figure && <FigureView key={question.id} figure={question.figure} />}
      <Text variant="section" weight="semiBold" heading={2}>
        {question.stem}
      </Text>
    </>
  );
});
