import {activeChoices} from '../../../domain/projectView/summary';
import {EMPTY_FILTER} from '../../../domain/projectView/viewConfig';
import type {ItemView} from '../../../stores/projectView/itemView';
import {useViewStates} from '../../../stores/projectView/viewStateStore';
import {Button, Chip, ChipRow} from '../../common';

export function FilterChips({view}: {view: ItemView}) {
  const {scope, projects} = view;
  const changeFilter = useViewStates(state => state.changeFilter);
  const active = activeChoices(view.state.filter, projects);
  if (active.length === 0) {
    return null;
  }
  return (
    <ChipRow label="Active filters">
      {active.map(({key, label, removal}) => (
        <Chip
          key={key}
          label={label}
          onRemove={() => changeFilter(scope, removal)}
        />
      ))}
      {active.length > 1 && (
        <Button
          label="Clear all"
          variant="plain"
          compact
          onPress={() => changeFilter(scope, EMPTY_FILTER)}
        />
      )}
    </ChipRow>
  );
}
