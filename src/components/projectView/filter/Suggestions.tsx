import type {ViewScope} from '../../../domain/projectView/viewConfig';
import type {Suggestion} from '../../../domain/query/suggestions';
import {useViewStates} from '../../../stores/projectView/viewStateStore';
import {Chip, ChipRow} from '../../common';

interface SuggestionsProps {
  scope: ViewScope;
  suggestions: Suggestion[];
}

/** Focus in here counts as typing, or a click would hide what it aims at. */
export function Suggestions({scope, suggestions}: SuggestionsProps) {
  const update = useViewStates(state => state.update);
  const changeFilter = useViewStates(state => state.changeFilter);
  return (
    <ChipRow
      // A new key scrolls new suggestions back to the first.
      key={suggestions[0]?.label}
      label="Suggestions"
      onFocus={() => update(scope, {isTyping: true})}
      onBlur={() => update(scope, {isTyping: false})}>
      {suggestions.map(({label, query}) => (
        <Chip
          key={label}
          label={label}
          onPress={() => changeFilter(scope, {query})}
        />
      ))}
    </ChipRow>
  );
}
