import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ListChecks from 'lucide-react-native/icons/list-checks';
import Sprout from 'lucide-react-native/icons/sprout';
import Timer from 'lucide-react-native/icons/timer';
import { useTranslation } from 'react-i18next';
import type { Track } from '../../../core/content/tracks';
import { mockFormat } from '../../../core/mocks/formats';
import { Button } from '../../components/Button';
import { Callout } from '../../components/Callout';
import { Card } from '../../components/Card';
import { Drawing } from '../../components/Drawing';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { Page } from '../../components/Page';
import { Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useOnline } from '../../store/connection';
import { startMock } from '../../store/mocks';
import { queryClient } from '../../store/queryClient';
import { CourseDownload } from '../settings/CourseDownload';

interface StarterStepProps {
  track: Track;
  onBack: () => void;
  onSkip: () => void;
}

const FACTS = [
  ['questions', ListChecks],
  ['minutes', Timer],
  ['baseline', Sprout],
] as const;

export function StarterStep({ track, onBack, onSkip }: StarterStepProps) {
  const { t } = useTranslation();
  const header = (
    <Header
      title={t('navigation.Onboarding')}
      subtitle={t('setup.step', { step: 2 })}
      left={<IconButton icon={ChevronLeft} label={t('common.back')} onPress={onBack} />}
    />
  );
  return (
    <Page header={header} actions={<Actions onSkip={onSkip} />}>
      <Stack gap="sm" align="center">
        <Drawing name="chart" width={144} />
        <Text variant="title" heading={2} center>
          {t('setup.starter.title')}
        </Text>
        <Text color="secondary" center>
          {t('setup.starter.lead', { track })}
        </Text>
      </Stack>
      <Card>
        {FACTS.map(([name, icon]) => (
          <ListRow
            key={name}
            plain
            icon={icon}
            title={t(`setup.starter.${name}`, { ...mockFormat('starter', track) })}
            hint={t(`setup.starter.${name}Hint`)}
          />
        ))}
      </Card>
    </Page>
  );
}

function Actions({ onSkip }: Pick<StarterStepProps, 'onSkip'>) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const online = useOnline();
  const { mutate, isPending, error } = useMutation({ mutationFn: startMock }, queryClient);
  const openMock = (mockId: string) =>
    navigation.reset({ routes: [{ name: 'Tabs' }, { name: 'MockRunner', params: { mockId } }] });
  const setback = online ? error?.message : t('setup.starter.offline');
  return (
    <>
      {setback ? <Callout tone="warning" message={setback} /> : <CourseDownload />}
      <Button
        guarded
        label={t('setup.starter.start')}
        busy={isPending}
        onPress={() => mutate('starter', { onSuccess: openMock })}
      />
      <Button
        guarded
        variant="quiet"
        label={t('setup.starter.skip')}
        disabled={isPending}
        onPress={onSkip}
      />
    </>
  );
}
