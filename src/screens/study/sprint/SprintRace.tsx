import { useNavigation } from '@react-navigation/native';
import X from 'lucide-react-native/icons/x';
import { useEffect, useEffectEvent, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { AppState } from 'react-native';
import type { Flashcard } from '../../../../core/content/schema';
import {
  SPRINT_TIME,
  sprintCardAt,
  sprintCount,
  type SprintMark,
} from '../../../../core/study/sprint';
import { FlipCard } from '../../../components/FlipCard';
import { Header } from '../../../components/Header';
import { IconButton } from '../../../components/IconButton';
import { Page } from '../../../components/Page';
import { useShortcuts } from '../../../hooks/useShortcuts';
import { ItemFrame } from '../run/ItemFrame';
import { KeyHint } from '../run/KeyHint';
import { MarkButtons } from './MarkButtons';
import { SprintClock } from './SprintClock';
import { tally } from './tally';

interface SprintRaceProps {
  deck: Flashcard[];
  onTimeUp: (marks: SprintMark[]) => void;
  /** The learner stopped or left, so the count is not a full minute's. */
  onInterrupted: () => void;
}

export function SprintRace({ deck, onTimeUp, onInterrupted }: SprintRaceProps) {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [deadline] = useState(() => performance.now() + SPRINT_TIME);
  const [marks, setMarks] = useState<SprintMark[]>([]);
  const [flipped, setFlipped] = useState(false);
  const card = sprintCardAt(deck, marks.length);

  const leave = useEffectEvent(onInterrupted);
  useEffect(() => navigation.addListener('blur', () => leave()), [navigation]);
  useEffect(() => {
    const watch = AppState.addEventListener('change', state => state !== 'active' && leave());
    return () => watch.remove();
  }, []);

  const flip = () => setFlipped(shown => !shown);
  function mark(given: SprintMark) {
    if (performance.now() >= deadline) return;
    setMarks(before => [...before, given]);
    setFlipped(false);
  }
  const swipe = (given: SprintMark) => ({
    label: t(`sprint.mark.${given}`),
    onSwipe: () => mark(given),
  });

  useShortcuts({ Space: flip, ArrowUp: flip, Escape: onInterrupted }, { guarded: true });

  return (
    <Page
      header={
        <Header
          title={t('navigation.Sprint')}
          subtitle={tally(sprintCount(marks), t)}
          left={<IconButton icon={X} label={t('sprint.stop')} onPress={onInterrupted} />}
        >
          <SprintClock deadline={deadline} onTimeUp={() => onTimeUp(marks)} />
        </Header>
      }
      actions={
        <>
          <MarkButtons onMark={mark} guarded={marks.length === 0} />
          <KeyHint hint={t('sprint.keys')} />
        </>
      }
    >
      {card && (
        <ItemFrame itemId={card.id}>
          <FlipCard
            front={card.front}
            back={card.back}
            flipped={flipped}
            onFlip={flip}
            swipes={{ left: swipe('wrong'), right: swipe('right') }}
          />
        </ItemFrame>
      )}
    </Page>
  );
}
