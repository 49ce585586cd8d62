import {activeChoices} from '../../../domain/projectView/summary';
import {EMPTY_FILTER} from '../../../domain/projectView/viewConfig';
import type {ItemView} from '../../../stores/projectView/itemView';
import {useViewStates} from '../../../stores/projectView/viewStateStore';
import {Button, Chip, ChipRow} from '../../common';

export function FilterChips({view}: {view: ItemView}) {
  const {scope, projects} = view;
  const changeFilter = useViewStates(state => state.changeFilter);
  const amend = useViewStates(state => state.amend);
  const active = activeChoices(view.state.filter, projects);
  if (active.length === 0) {
    return null;
  }

  const remove = (key: string) =>
    amend(scope, ({filter}) => {
      const choice = activeChoices(filter, projects).find(it => it.key === key);
      return {filter: {...filter, ...choice?.removal}};
    });

  return (
    <ChipRow label="Active filters">
      {active.map(({key, label}) => (
        <Chip key={key} label={label} onRemove={() => remove(key)} />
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
