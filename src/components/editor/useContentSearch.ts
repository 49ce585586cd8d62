import {useState} from 'react';
import {joinIds} from '../../domain/order';
import {contentSearch} from '../../stores/compose/contentSearch';
import {useResources, type LiveResource} from '../../stores/resource';
import {useSettled} from '../../stores/useSettled';

/** The ids that match what is typed, a page at a time. */
export function useContentSearch(
  typed: string,
): LiveResource<string[]> & {loadMore(): void} {
  const text = useSettled(typed.trim());
  const [later, setLater] = useState({text, cursors: [] as string[]});
  const cursors = later.text === text ? later.cursors : [];
  const {states, refresh} = useResources(
    contentSearch,
    [undefined, ...cursors].map(after => ({text, after})),
  );
  const last = states.at(-1);
  const next = last?.data?.next;
  return {
    data:
      states[0]?.data &&
      joinIds(...states.map(({data}) => data?.contentIds ?? [])),
    failure: last?.failure,
    notice: states.find(({notice}) => notice)?.notice,
    isLoading: states.some(({isLoading}) => isLoading),
    isRefreshing: false,
    refresh,
    loadMore: () => next && setLater({text, cursors: [...cursors, next]}),
  };
}
