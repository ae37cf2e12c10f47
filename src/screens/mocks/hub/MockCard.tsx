import { useNavigation } from '@react-navigation/native';
import ClipboardList from 'lucide-react-native/icons/clipboard-list';
import Sprout from 'lucide-react-native/icons/sprout';
import Timer from 'lucide-react-native/icons/timer';
import Zap from 'lucide-react-native/icons/zap';
import type { PropsWithChildren } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { mockFormat } from '../../../../core/mocks/formats';
import { mockItems } from '../../../../core/mocks/items';
import { deadlineOf, type Mock } from '../../../../core/mocks/mock';
import type { MockKind } from '../../../../core/wire/fields';
import { Button } from '../../../components/Button';
import { CreamCard } from '../../../components/Card';
import { Icon, IconDisc } from '../../../components/Icon';
import { ProgressBar } from '../../../components/Progress';
import { Row } from '../../../components/Stack';
import { Text } from '../../../components/Text';
import { TimerText } from '../../../components/TimerText';
import { useCourse } from '../../../hooks/useStudyDay';
import { useSecondsLeft } from '../useSecondsLeft';

const KIND_ICONS = { starter: Sprout, quick: Zap, full: ClipboardList };

export function MockCard({ kind, children }: PropsWithChildren<{ kind: MockKind }>) {
  const { t } = useTranslation();
  const { track } = useCourse();
  return (
    <CreamCard>
      <Row>
        <IconDisc icon={KIND_ICONS[kind]} tone="ink" />
        <View style={{ flex: 1 }}>
          <Text variant="section" heading={2}>
            {t(`mocks.kind.${kind}`)}
          </Text>
          <Text variant="label">{t('mocks.format', { ...mockFormat(kind, track) })}</Text>
        </View>
      </Row>
      {children}
    </CreamCard>
  );
}

export function OpenMockCard({ mock }: { mock: Mock }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const total = mock.questionIds.length;
  const answered = mockItems(mock).filter(item => item.chosenId).length;
  const progress = t('mocks.answered', { answered, total });
  return (
    <MockCard kind={mock.kind}>
      <Row wrap justify="space-between">
        <Text variant="label">{progress}</Text>
        <TimeLeft deadline={deadlineOf(mock)} />
      </Row>
      <ProgressBar label={progress} value={answered} max={total} />
      <Button
        label={t(`mocks.hub.resume.${mock.kind}`)}
        onPress={() => navigation.navigate('MockRunner', { mockId: mock.id })}
      />
    </MockCard>
  );
}

function TimeLeft({ deadline }: { deadline: number }) {
  const { t } = useTranslation();
  return (
    <Row gap="xs">
      <Icon icon={Timer} size={18} />
      <TimerText variant="strong" label={t('mocks.timeLeft')} seconds={useSecondsLeft(deadline)} />
    </Row>
  );
}
