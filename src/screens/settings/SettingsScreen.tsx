import { useTranslation } from 'react-i18next';
import { TRACKS } from '../../../core/content/tracks';
import { DateField } from '../../components/DateField';
import { Divider } from '../../components/Divider';
import { Header } from '../../components/Header';
import { LegalLinks } from '../../components/LegalLinks';
import { Page } from '../../components/Page';
import { Segments } from '../../components/Segments';
import { Text } from '../../components/Text';
import { useTrack } from '../../store/learner';
import { changePreferences } from '../../store/study';
import { THEME_CHOICES, useThemeChoice } from '../../theme';
import { AccountGroup } from './AccountGroup';
import { CourseDownload } from './CourseDownload';
import { DailyQuestionFields } from './DailyQuestionFields';
import { Group } from './Group';
import { PlanGroup } from './PlanGroup';
import { useExamDateField } from './useExamDateField';

const DISCLAIMERS = ['original', 'estimates', 'clinical', 'independent'] as const;

export default function SettingsScreen() {
  const { t } = useTranslation();
  const track = useTrack();
  const examDate = useExamDateField();
  const theme = useThemeChoice();
  return (
    <Page header={<Header title={t('navigation.Settings')} />}>
      {/* With no track yet, the learner's profile is unknown or still to be made. */}
      {track && (
        <>
          <Group title={t('settings.exam.title')}>
            <Segments
              label={t('settings.exam.track')}
              options={TRACKS.map(value => ({ value, label: value }))}
              value={track}
              onChange={chosen => chosen !== track && changePreferences({ track: chosen })}
            />
            <Text variant="small" color="secondary">
              {t('settings.exam.trackHint')}
            </Text>
            <CourseDownload />
            <Divider />
            <DateField {...examDate} />
          </Group>
          <Group title={t('settings.reminder.title')}>
            <DailyQuestionFields />
          </Group>
          <PlanGroup />
        </>
      )}
      <Group title={t('settings.theme.title')}>
        <Segments
          label={t('settings.theme.label')}
          options={THEME_CHOICES.map(value => ({ value, label: t(`settings.theme.${value}`) }))}
          value={theme.choice}
          onChange={theme.setChoice}
        />
      </Group>
      <AccountGroup />
      <Group title={t('settings.disclaimers.title')}>
        {DISCLAIMERS.map(name => (
          <Text key={name} variant="small" color="secondary">
            {t(`settings.disclaimers.${name}`)}
          </Text>
        ))}
        <LegalLinks />
      </Group>
    </Page>
  );
}
