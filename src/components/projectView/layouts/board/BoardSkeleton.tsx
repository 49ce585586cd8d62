import {View} from 'react-native';
import {Skeleton} from '../../../common';

const CARDS_IN_COLUMNS = [4, 2, 3, 1];

/** The outline of a board whose items are still on their way. */
export function BoardSkeleton() {
  return (
    <View className="flex-1 flex-row gap-3 px-4 pb-4">
      {CARDS_IN_COLUMNS.map((cards, column) => (
        <View
          key={column}
          aria-hidden={column > 0}
          className="flex-1 rounded-lg border border-line bg-panel p-2.5">
          <Skeleton rows={cards} />
        </View>
      ))}
    </View>
  );
}
