import type {ReactElement} from 'react';
import {View} from 'react-native';
import {Text} from './Text';

/** Stands where a page's section has nothing to show: a line that says why, or a spinner. */
export function EmptySection({children}: {children: string | ReactElement}) {
  return (
    <View className="items-center rounded-lg border border-dashed border-line-bold p-4">
      {typeof children === 'string' ? (
        <Text size="footnote" tone="ink-faint">
          {children}
        </Text>
      ) : (
        children
      )}
    </View>
  );
}
