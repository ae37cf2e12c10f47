import { useNavigation } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { EmptyState } from '../../../components/EmptyState';
import { Header } from '../../../components/Header';
import { Page } from '../../../components/Page';
import type { ScreenProps } from '../../../navigation/routes';

/** For an address that names nothing on this track. `picker` is where to choose again. */
export function UnknownRun({
  picker,
}: {
  picker: 'PracticePicker' | 'Flashcards' | 'ReviewHub' | 'MixUps';
}) {
  const { t } = useTranslation();
  const navigation = useNavigation<ScreenProps<'Tabs'>['navigation']>();
  return (
    <Page header={<Header title={t(`navigation.${picker}`)} />}>
      <EmptyState
        drawing="search"
        title={t('run.unknown.title')}
        message={t('run.unknown.message')}
        action={{ label: t('run.unknown.action'), onPress: () => navigation.popTo(picker) }}
      />
    </Page>
  );
}
