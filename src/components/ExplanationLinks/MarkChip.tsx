import Bookmark from 'lucide-react-native/icons/bookmark';
import Check from 'lucide-react-native/icons/check';
import Dices from 'lucide-react-native/icons/dices';
import { useTranslation } from 'react-i18next';
import { isMarked } from '../../../core/ledger/history';
import { useLearner } from '../../store/learner';
import { setMark } from '../../store/study';
import { Chip } from '../Chip';

const ICONS = { bookmark: Bookmark, guess: Dices };

export function MarkChip({ kind, questionId }: { kind: keyof typeof ICONS; questionId: string }) {
  const { t } = useTranslation();
  const on = useLearner(state => isMarked(state.ledger, kind, questionId));
  return (
    <Chip
      icon={on ? Check : ICONS[kind]}
      label={t(`explanation.${kind}`)}
      selected={on}
      onPress={() => setMark(kind, questionId, !on)}
    />
  );
}
