import { useNavigation } from '@react-navigation/native';
import Settings from 'lucide-react-native/icons/settings';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { TRACKS, type Track } from '../../../core/content/tracks';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DateField } from '../../components/DateField';
import { Divider } from '../../components/Divider';
import { Header } from '../../components/Header';
import { IconButton } from '../../components/IconButton';
import { InlineError } from '../../components/InlineError';
import { OptionCard } from '../../components/OptionCard';
import { Page } from '../../components/Page';
import { SectionTitle } from '../../components/SectionTitle';
import { Row, Stack } from '../../components/Stack';
import { Text } from '../../components/Text';
import { useTrack } from '../../store/learner';
import { DailyQuestionFields } from '../settings/DailyQuestionFields';
import { useExamDateField } from '../settings/useExamDateField';

export function DetailsStep({ onDone }: { onDone: (track: Track) => void }) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [chosen, setChosen] = useState(useTrack());
  const [triesWithNoTrack, setTriesWithNoTrack] = useState(0);
  const examDate = useExamDateField();
  const next = () => (chosen ? onDone(chosen) : setTriesWithNoTrack(triesWithNoTrack + 1));

  const header = (
    <Header
      title={t('navigation.Onboarding')}
      subtitle={t('setup.step', { step: 1 })}
      left={null}
      right={
        <IconButton
          icon={Settings}
          label={t('navigation.Settings')}
          onPress={() => navigation.navigate('Settings')}
        />
      }
    />
  );
  return (
    <Page
      header={header}
      scrollKey={triesWithNoTrack}
      actions={
        <Button label={t('setup.details.next')} disabled={!!examDate.error} onPress={next} />
      }
    >
      <Stack gap="xs">
        <Text variant="title" heading={2}>
          {t('setup.details.title')}
        </Text>
        <Text color="secondary">{t('setup.details.lead')}</Text>
      </Stack>
      <Row wrap role="radiogroup" aria-label={t('settings.exam.track')} align="stretch">
        {TRACKS.map(track => (
          <OptionCard
            key={track}
            grow
            title={track}
            hint={t(`setup.details.${track}`)}
            selected={track === chosen}
            onPress={() => setChosen(track)}
          />
        ))}
      </Row>
      {triesWithNoTrack > 0 && !chosen && <InlineError message={t('setup.details.noTrack')} />}
      <SectionTitle title={t('setup.details.pace')} />
      <Card>
        <DateField {...examDate} />
        <Divider />
        <DailyQuestionFields />
      </Card>
    </Page>
  );
}
