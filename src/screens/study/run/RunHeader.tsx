import { useTranslation } from 'react-i18next';
import { Header } from '../../../components/Header';
import { ProgressBar } from '../../../components/Progress';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';

export interface RunHeading {
  title: string;
  subtitle?: string;
}

interface RunHeaderProps extends RunHeading {
  done: number;
  place: number;
  total: number;
  /** Shown as a counter, unless unlimited. */
  questionsLeft?: number;
}

export function RunHeader({
  done,
  place,
  total,
  questionsLeft = Infinity,
  ...heading
}: RunHeaderProps) {
  const { t } = useTranslation();
  return (
    <Header {...heading}>
      <ProgressBar label={t('run.progress', { done, total })} value={done} max={total} />
      <Row wrap gap="xs" justify="space-between">
        <Text variant="caption" weight="semiBold">
          {t('run.position', { place, total })}
        </Text>
        {questionsLeft < Infinity && (
          <Text variant="caption">{t('run.left', { count: questionsLeft })}</Text>
        )}
      </Row>
    </Header>
  );
}
