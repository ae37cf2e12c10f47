import Trophy from 'lucide-react-native/icons/trophy';
import Zap from 'lucide-react-native/icons/zap';
import { useTranslation } from 'react-i18next';
import { inScope } from '../../../../core/content/catalog';
import { bestSprint, type SprintChoice } from '../../../../core/study/sprint';
import { Badge } from '../../../components/Badge';
import { Button } from '../../../components/Button';
import { Callout } from '../../../components/Callout';
import { Header } from '../../../components/Header';
import { OptionCard } from '../../../components/OptionCard';
import { Page } from '../../../components/Page';
import { SectionTitle } from '../../../components/SectionTitle';
import { Segments } from '../../../components/Segments';
import { Stack } from '../../../components/Stack';
import { useShortcuts } from '../../../hooks/useShortcuts';
import { useStudyDay } from '../../../hooks/useStudyDay';
import { IntroCard } from '../IntroCard';
import { KeyHint } from '../run/KeyHint';

const SIDES = ['front', 'back'] as const;

export type Unrecorded = 'interrupted' | 'unmarked';

interface SprintSetupProps {
  choice: SprintChoice;
  /** Why the sprint just before was not recorded. */
  unrecorded?: Unrecorded;
  onChange: (choice: SprintChoice) => void;
  onStart: () => void;
}

export function SprintSetup({ choice, unrecorded, onChange, onStart }: SprintSetupProps) {
  const { t } = useTranslation();
  const day = useStudyDay();
  const { catalog } = day;
  const best = bestSprint(day);
  const decks = [{ id: undefined, name: t('study.scope.all') }, ...catalog.domains]
    .map(({ id: domainId, name }) => ({
      domainId,
      name,
      count: inScope(catalog.flashcards, { domainId }, catalog).length,
    }))
    .filter(({ count }) => count > 0);
  useShortcuts({ Enter: onStart }, { guarded: true });

  return (
    <Page
      header={<Header title={t('navigation.Sprint')} parent="/study" />}
      actions={
        <>
          {unrecorded && <Callout tone="warning" message={t(`sprint.${unrecorded}`)} />}
          <Button label={t('sprint.start')} onPress={onStart} />
          <KeyHint hint={t('sprint.keys')} />
        </>
      }
    >
      <IntroCard icon={Zap} title={t('sprint.headline')} message={t('sprint.about')}>
        {best > 0 && <Badge tone="ink" icon={Trophy} label={t('sprint.best', { count: best })} />}
      </IntroCard>
      <Segments
        label={t('sprint.direction')}
        options={SIDES.map(value => ({ value, label: t(`sprint.firstSide.${value}`) }))}
        value={choice.firstSide}
        onChange={firstSide => onChange({ ...choice, firstSide })}
      />
      <SectionTitle title={t('sprint.deck')} />
      <Stack gap="sm" role="radiogroup" aria-label={t('sprint.deck')}>
        {decks.map(({ domainId, name, count }) => (
          <OptionCard
            key={name}
            title={name}
            hint={t('sprint.cards', { count })}
            selected={domainId === choice.domainId}
            onPress={() => onChange({ ...choice, domainId })}
          />
        ))}
      </Stack>
    </Page>
  );
}
