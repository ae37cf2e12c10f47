import ArrowLeftRight from 'lucide-react-native/icons/arrow-left-right';
import BookA from 'lucide-react-native/icons/book-a';
import Layers from 'lucide-react-native/icons/layers';
import ListChecks from 'lucide-react-native/icons/list-checks';
import RotateCcw from 'lucide-react-native/icons/rotate-ccw';
import Timer from 'lucide-react-native/icons/timer';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { dailyTenProgress } from '../../../core/study/dailyTen';
import { Header } from '../../components/Header';
import { ListRow } from '../../components/ListRow';
import { Page } from '../../components/Page';
import { SectionTitle } from '../../components/SectionTitle';
import { Row, Stack } from '../../components/Stack';
import { useStudyDay } from '../../hooks/useStudyDay';
import type { ScreenProps } from '../../navigation/routes';
import { DailyTenCard } from './hub/DailyTenCard';
import { useWayHints } from './hub/useWayHints';
import { WayTile } from './hub/WayTile';

export default function StudyScreen({ navigation }: ScreenProps<'Study'>) {
  const { t } = useTranslation();
  const done = dailyTenProgress(useStudyDay());
  const hints = useWayHints();
  const wayTo = (screen: keyof typeof hints) => ({
    title: t(`navigation.${screen}`),
    hint: hints[screen],
    onPress: () => navigation.navigate(screen),
  });

  return (
    <Page tabs header={<Header title={t('navigation.Study')} left={null} />}>
      <DailyTenCard done={done} />
      <Stack>
        <SectionTitle title={t('study.ways')} />
        <Row wrap align="stretch">
          <WayTile icon={ListChecks} {...wayTo('PracticePicker')} />
          <WayTile icon={Layers} {...wayTo('Flashcards')} />
          <WayTile icon={Zap} {...wayTo('Sprint')} />
          <WayTile icon={Timer} {...wayTo('MockHub')} />
        </Row>
      </Stack>
      <Stack>
        <SectionTitle title={t('study.targeted')} />
        <ListRow icon={RotateCcw} {...wayTo('ReviewHub')} />
        <ListRow icon={ArrowLeftRight} {...wayTo('MixUps')} />
        <ListRow icon={BookA} {...wayTo('Glossary')} />
      </Stack>
    </Page>
  );
}
