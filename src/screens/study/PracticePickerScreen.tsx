import ListChecks from 'lucide-react-native/icons/list-checks';
import { useTranslation } from 'react-i18next';
import { inScope, type Scope } from '../../../core/content/catalog';
import { Button } from '../../components/Button';
import { Header } from '../../components/Header';
import { Page } from '../../components/Page';
import { SectionTitle } from '../../components/SectionTitle';
import { useStudyDay } from '../../hooks/useStudyDay';
import type { ScreenProps } from '../../navigation/routes';
import { IntroCard } from './IntroCard';
import { ScopeList } from './scope/ScopeList';
import { usePracticeStatus } from './usePracticeStatus';

export default function PracticePickerScreen({ navigation }: ScreenProps<'PracticePicker'>) {
  const { t } = useTranslation();
  const { ledger, catalog } = useStudyDay();
  const start = (scope?: Scope) => navigation.navigate('Practice', scope);

  function describe(scope: Scope) {
    const questions = inScope(catalog.questions, scope, catalog);
    const seen = questions.filter(({ id }) => ledger.answers.has(id)).length;
    const total = questions.length;
    return { seen, total, hint: t('study.practice.seen', { seen, total }) };
  }

  return (
    <Page
      header={<Header title={t('navigation.PracticePicker')} parent="/study" />}
      actions={<Button label={t('study.practice.start')} onPress={() => start()} />}
    >
      <IntroCard
        icon={ListChecks}
        title={usePracticeStatus()}
        message={t('study.practice.about')}
      />
      <SectionTitle title={t('study.practice.choose')} />
      <ScopeList describe={describe} onChoose={start} />
    </Page>
  );
}
