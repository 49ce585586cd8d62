import {useMemo} from 'react';
import {
  lostNames,
  unfollowedRenames,
  withCurrentNames,
} from '../../../domain/projectView/renames';
import type {Filter} from '../../../domain/projectView/viewConfig';
import type {ItemView} from '../../../stores/projectView/itemView';
import {useViewStates} from '../../../stores/projectView/viewStateStore';
import {Notice} from '../../common';

/** Says why an open saved view may no longer find what it did. */
export function RenameNotices({
  view: {scope, state, projects, entries},
  className,
}: {
  view: ItemView;
  className: string;
}) {
  const {filter} = state;
  const mendFilter = useViewStates(all => all.mendFilter);
  const [[rename], [lost]] = useMemo(
    () => [
      unfollowedRenames(filter, {projects, entries}),
      lostNames(filter, {projects, entries}),
    ],
    [filter, projects, entries],
  );
  const follow = (stale: Filter) =>
    withCurrentNames(stale, {projects, entries}, 'follow');

  if (rename) {
    return follow(filter) === filter ? (
      <Notice
        tone="caution"
        title={rename}
        detail="This view still goes by the old name. Change its filter and save it again."
        className={className}
      />
    ) : (
      <Notice
        tone="caution"
        title={rename}
        detail="Something else has one of these names too."
        action={{
          label: 'Use the new name',
          onPress: () => mendFilter(scope, follow),
        }}
        className={className}
      />
    );
  }
  // What the person has typed since opening the view isn't part of it.
  return lost && !filter.isTyped ? (
    <Notice
      title={lost}
      detail="It may have been renamed, moved or deleted on GitHub."
      className={className}
    />
  ) : null;
}
