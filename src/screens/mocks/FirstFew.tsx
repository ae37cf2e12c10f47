import ChevronDown from 'lucide-react-native/icons/chevron-down';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../components/Button';

const FEW = 8;

/** The first rows of a long list, with a button for the rest. */
export function FirstFew({ children }: { children: ReactElement[] }) {
  const { t } = useTranslation();
  const [limit, setLimit] = useState(FEW);
  return (
    <>
      {children.slice(0, limit)}
      {children.length > limit && (
        <Button
          small
          variant="quiet"
          icon={ChevronDown}
          label={t('mocks.showAll', { count: children.length })}
          onPress={() => setLimit(Infinity)}
        />
      )}
    </>
  );
}
