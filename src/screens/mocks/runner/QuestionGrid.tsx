import Flag from 'lucide-react-native/icons/flag';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { ITEM_FILTERS, type ItemFilter, type MockItem } from '../../../../core/mocks/items';
import { Button } from '../../../components/Button';
import { Icon } from '../../../components/Icon';
import { Sheet } from '../../../components/Sheet';
import { Text } from '../../../components/Text';
import { Touchable } from '../../../components/Touchable';
import { radius, space, themedStyles } from '../../../theme';
import { ItemFilters } from '../ItemFilters';

interface QuestionGridProps {
  items: MockItem[];
  currentNumber: number;
  onPick: (number: number) => void;
  onSubmit: () => void;
  onClose: () => void;
}

export function QuestionGrid({
  items,
  currentNumber,
  onPick,
  onSubmit,
  onClose,
}: QuestionGridProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const [filter, setFilter] = useState<ItemFilter>('all');
  const shown = items.filter(ITEM_FILTERS[filter]);
  return (
    <Sheet
      visible
      title={t('mocks.runner.questions')}
      onClose={onClose}
      actions={<Button guarded label={t('mocks.runner.submit')} onPress={onSubmit} />}
    >
      <ItemFilters
        items={items}
        filters={['all', 'blank', 'flagged']}
        value={filter}
        onChange={setFilter}
      />
      <Text variant="small" color="secondary">
        {t(shown.length > 0 ? 'mocks.runner.legend' : `mocks.none.${filter}`)}
      </Text>
      <View style={styles.grid}>
        {shown.map(item => (
          <View key={item.number} style={styles.slot}>
            <Cell
              item={item}
              current={item.number === currentNumber}
              onPress={() => onPick(item.number)}
            />
          </View>
        ))}
      </View>
    </Sheet>
  );
}

interface CellProps {
  item: MockItem;
  current: boolean;
  onPress: () => void;
}

function Cell({ item: { number, chosenId, flagged }, current, onPress }: CellProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const cell = t(`mocks.runner.cell.${chosenId ? 'answered' : 'blank'}`, { number });
  return (
    <Touchable
      aria-label={flagged ? t('mocks.runner.cell.flagged', { cell }) : cell}
      aria-current={current}
      onPress={onPress}
      style={[styles.cell, !!chosenId && styles.answered, current && styles.current]}
    >
      <Text variant="label" weight="semiBold" color={chosenId ? 'onGold' : 'text'}>
        {number}
      </Text>
      {flagged && (
        <View style={styles.flag}>
          <Icon icon={Flag} size={12} color="onMain" filled />
        </View>
      )}
    </Touchable>
  );
}

const useStyles = themedStyles(colors => ({
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -space.xs },
  slot: { width: '20%', padding: space.xs },
  cell: {
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 1,
    borderStyle: 'dashed',
    borderColor: colors.edge,
  },
  answered: { borderStyle: 'solid', borderColor: colors.accentEdge, backgroundColor: colors.gold },
  current: { borderWidth: 3, borderStyle: 'solid', borderColor: colors.main },
  flag: {
    position: 'absolute',
    top: -space.xs,
    right: -space.xs,
    padding: space.xs,
    borderRadius: radius.round,
    backgroundColor: colors.main,
  },
}));
