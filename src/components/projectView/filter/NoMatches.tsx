import {countOf} from '../../../domain/text';
import {useIsOnline} from '../../../stores/deviceStore';
import {useDisplay} from '../../../stores/preferences/displayStore';
import type {ItemView} from '../../../stores/projectView/itemView';
import {useViewStates} from '../../../stores/projectView/viewStateStore';
import {EmptyState} from '../../common';

export function NoMatches({view}: {view: ItemView}) {
  const {scope, hiddenClosedCount, remote} = view;
  const clearFilter = useViewStates(state => state.clearFilter);
  const setDisplay = useDisplay(state => state.setDisplay);
  const isOnline = useIsOnline();
  const clear = {label: 'Clear filters', onPress: () => clearFilter(scope)};

  if (!remote.isComplete) {
    return (
      <EmptyState
        icon={isOnline ? 'clock' : 'wifi-off'}
        title="No answer from GitHub yet"
        action={{...clear, variant: 'secondary'}}
      />
    );
  }
  if (hiddenClosedCount > 0) {
    return (
      <EmptyState
        icon="circle-check"
        title="Nothing open here"
        detail={`Your settings hide ${countOf(hiddenClosedCount, 'closed item')}.`}
        action={{
          label: 'Show closed items',
          onPress: () => setDisplay('showClosed', true),
        }}
      />
    );
  }
  return (
    <EmptyState
      icon="search"
      title="No matching items"
      detail="Try other words, or fewer filters."
      action={clear}
    />
  );
}
