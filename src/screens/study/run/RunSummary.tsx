import { useNavigation } from '@react-navigation/native';
import { compact } from 'es-toolkit';
import BookOpen from 'lucide-react-native/icons/book-open';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import type { RunResult } from '../../../../core/study/runResult';
import { Card } from '../../../components/Card';
import { ListRow } from '../../../components/ListRow';
import { SectionTitle } from '../../../components/SectionTitle';
import { Cheer, type CheerProps } from './Cheer';
import { Figures } from './Figures';

export function RunSummary({
  result: { questions, right, cards, xp, lessons },
  children,
  ...cheer
}: PropsWithChildren<CheerProps & { result: RunResult }>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <>
      <Cheer {...cheer} />
      <Figures
        figures={compact([
          { label: t('run.result.xp'), value: t('run.result.gain', { xp }) },
          questions > 0 && {
            label: t('run.result.right'),
            value: t('run.result.share', { right, questions }),
          },
          cards > 0 && { label: t('run.result.cards'), value: cards },
        ])}
      />
      {children}
      {lessons.length > 0 && (
        <>
          <SectionTitle title={t('run.result.lessons')} />
          <Card>
            {lessons.map(({ id, title }) => (
              <ListRow
                key={id}
                plain
                icon={BookOpen}
                title={title}
                onPress={() => navigation.navigate('Lesson', { lessonId: id })}
              />
            ))}
          </Card>
        </>
      )}
    </>
  );
}
