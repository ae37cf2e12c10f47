import { FlatList, View, type FlatListProps } from 'react-native';
import { usePageColumn, type ColumnOptions } from '../../components/Page/usePageColumn';
import { space } from '../../theme';

const Gap = () => <View style={{ height: space.sm }} />;

/** Draws a few rows at a time, so that typing never waits. Key it by the query to return to its top. */
export function SearchedList<Item extends { id: string }>({
  tabs,
  ...list
}: FlatListProps<Item> & ColumnOptions) {
  return (
    <FlatList
      initialNumToRender={8}
      maxToRenderPerBatch={5}
      updateCellsBatchingPeriod={16}
      windowSize={5}
      keyboardShouldPersistTaps="handled"
      automaticallyAdjustKeyboardInsets
      contentContainerStyle={usePageColumn({ tabs })}
      ItemSeparatorComponent={Gap}
      {...list}
    />
  );
}
