import {useEffect, useRef, type ComponentRef} from 'react';
import type {TextInput} from 'react-native';
import {KeyboardEvents} from 'react-native-keyboard-controller';
import type {ItemView} from '../../../stores/projectView/itemView';
import {
  useViewStates,
  viewStateIn,
} from '../../../stores/projectView/viewStateStore';
import {SearchField} from '../../common';

export function SearchBox({
  view: {scope, matchCount, isFiltered},
}: {
  view: ItemView;
}) {
  const input = useRef<ComponentRef<typeof TextInput>>(null);
  const query = useViewStates(all => viewStateIn(all, scope).filter.query);
  const isTyping = useViewStates(all => viewStateIn(all, scope).isTyping);
  const update = useViewStates(state => state.update);
  const changeFilter = useViewStates(state => state.changeFilter);

  // In a browser, taking a suggestion moves the focus to it.
  const shownQuery = useRef(query);
  useEffect(() => {
    if (isTyping && query !== shownQuery.current) {
      input.current?.focus();
    }
    shownQuery.current = query;
  }, [isTyping, query]);

  useEffect(() => {
    // Android's back button hides the keyboard and leaves the focus.
    const hiding = KeyboardEvents.addListener('keyboardDidHide', () =>
      input.current?.blur(),
    );
    return () => {
      hiding.remove();
      update(scope, {isTyping: false});
    };
  }, [scope, update]);

  return (
    <SearchField
      ref={input}
      label="Search items"
      value={query}
      onChangeText={text => changeFilter(scope, {query: text, isTyped: true})}
      foundCount={query.trim() && isFiltered ? matchCount : undefined}
      onFocus={() => update(scope, {isTyping: true})}
      onBlur={() => update(scope, {isTyping: false})}
      className="flex-1"
    />
  );
}
