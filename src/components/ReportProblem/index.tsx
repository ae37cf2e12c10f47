import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { Button } from '../Button';
import { ReportSheet } from './ReportSheet';

/** `itemId` names a question, a card or a lesson. */
export function ReportProblem({ itemId }: { itemId: string }) {
  const { t } = useTranslation();
  // A dismissed sheet stays mounted, so that a stray tap outside it loses no typing.
  const [draft, setDraft] = useState<{ itemId: string; visible: boolean }>();
  return (
    <>
      <Button
        small
        guarded
        variant="quiet"
        icon={Flag}
        label={t('report.title')}
        onPress={() => setDraft({ itemId, visible: true })}
        style={styles.button}
      />
      {draft?.itemId === itemId && (
        <ReportSheet
          {...draft}
          onClose={() => setDraft({ itemId, visible: false })}
          onSent={() => setDraft(undefined)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({ button: { alignSelf: 'center', maxWidth: '100%' } });
