import {useMemo} from 'react';
import {View} from 'react-native';
import {suggest} from '../../../domain/query/suggestions';
import type {ItemView} from '../../../stores/projectView/itemView';
import {useIsCramped} from '../../common';
import {FilterChips} from '../filter/FilterChips';
import {Suggestions} from '../filter/Suggestions';
import {LAYOUT_PARTS} from '../layouts';
import {ViewChips} from './ViewChips';
import {ViewNotices} from './ViewNotices';

interface ViewBarProps {
  view: ItemView;
  /** Some of the scope's items have yet to arrive. */
  isLoading: boolean;
}

/** Everything between the toolbar and the items. */
export function ViewBar({view, isLoading}: ViewBarProps) {
  const {scope, context, entries} = view;
  const {isTyping, filter} = view.state;
  const {Controls} = LAYOUT_PARTS[view.layout];
  const suggestions = useMemo(
    () => (isTyping ? suggest(filter.query, {...context, entries}) : []),
    [isTyping, filter.query, context, entries],
  );

  // Suggestions take the place of the views, so that the list stays where it is.
  return (
    <View>
      <View className={useIsCramped() ? 'hidden' : 'flex'}>
        <View className="flex-row flex-wrap items-center justify-end">
          <View className="max-w-full grow basis-[420px]">
            {suggestions.length > 0 ? (
              <Suggestions scope={scope} suggestions={suggestions} />
            ) : (
              <ViewChips view={view} />
            )}
          </View>
          {Controls && (
            <View className="flex-row items-center gap-0.5 pr-[13px]">
              <Controls view={view} />
            </View>
          )}
        </View>
        <FilterChips view={view} />
      </View>
      <ViewNotices view={view} isLoading={isLoading} />
    </View>
  );
}
