import clsx from 'clsx';
import {View} from 'react-native';
import {Card} from './Card';

const TITLE_WIDTHS = ['w-4/5', 'w-3/5', 'w-11/12', 'w-2/3'];

/** The outline of a card of rows that are still on their way. */
export function Skeleton({
  rows = 4,
  isShort,
  className,
}: {
  rows?: number;
  /** Each row has one line. */
  isShort?: boolean;
  className?: string;
}) {
  return (
    <View
      accessible
      role="progressbar"
      aria-label="Loading"
      className={className}>
      <Card>
        {Array.from({length: rows}, (_, row) => (
          <View key={row} className="min-h-12 justify-center gap-3 p-3.5">
            {!isShort && (
              <View className="h-2.5 w-1/3 rounded-full bg-pressed" />
            )}
            <View
              className={clsx(
                'h-3.5 rounded-full bg-pressed',
                TITLE_WIDTHS[row % TITLE_WIDTHS.length],
              )}
            />
            {!isShort && <View className="h-3 w-1/5 rounded-full bg-pressed" />}
          </View>
        ))}
      </Card>
    </View>
  );
}
