import {cloneElement, useState} from 'react';
import type {ScrollViewProps} from 'react-native';

/** The columns share one refresh, but only the one that was pulled shows the spinner. */
export function useOwnPull(shared: ScrollViewProps['refreshControl']) {
  const [isPulled, setIsPulled] = useState(false);
  if (isPulled && !shared?.props.refreshing) {
    setIsPulled(false);
  }
  return (
    shared &&
    cloneElement(shared, {
      refreshing: isPulled,
      onRefresh() {
        shared.props.onRefresh?.();
        setIsPulled(true);
      },
    })
  );
}
