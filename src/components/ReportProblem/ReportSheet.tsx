import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { reportFields } from '../../../core/wire/fields';
import { useOnline } from '../../store/connection';
import { reportProblem } from '../../store/study';
import { Button } from '../Button';
import { InlineError } from '../InlineError';
import { notify } from '../Notices/notify';
import { OptionCard } from '../OptionCard';
import { Sheet } from '../Sheet';
import { Stack } from '../Stack';
import { TextField } from '../TextField';

const REASONS = reportFields.reason.options;

interface ReportSheetProps {
  itemId: string;
  visible: boolean;
  onClose: () => void;
  onSent: () => void;
}

export function ReportSheet({ itemId, onSent, ...sheet }: ReportSheetProps) {
  const { t } = useTranslation();
  const online = useOnline();
  const [reason, setReason] = useState<(typeof REASONS)[number]>();
  const [typed, setTyped] = useState('');
  const [tried, setTried] = useState(false);
  const note = reportFields.note.safeParse(typed.trim() || undefined);

  const send = () => {
    if (!reason || !note.success) return setTried(true);
    reportProblem({ itemId, reason, note: note.data });
    onSent();
    notify(t(online ? 'report.thanks' : 'report.queued'), 'success');
  };

  return (
    <Sheet
      {...sheet}
      title={t('report.title')}
      actions={
        <>
          {tried && !reason && <InlineError message={t('report.chooseReason')} />}
          <Button guarded label={t('report.send')} onPress={send} />
        </>
      }
    >
      <Stack gap="sm" role="radiogroup" aria-label={t('report.reasons')}>
        {REASONS.map(each => (
          <OptionCard
            key={each}
            title={t(`report.reason.${each}`)}
            selected={each === reason}
            onPress={() => setReason(each)}
          />
        ))}
      </Stack>
      <TextField
        multiline
        label={t('report.note')}
        hint={t('report.noteHint')}
        error={note.error?.issues[0]?.message}
        value={typed}
        onChangeText={setTyped}
      />
    </Sheet>
  );
}
