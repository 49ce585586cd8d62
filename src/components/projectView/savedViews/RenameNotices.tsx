import {useMemo} from 'react';
import {
  lostNames,
  unfollowedRenames,
  withCurrentNames,
} from '../../../domain/projectView/renames';
import type {FilteredView} from '../../../domain/projectView/viewConfig';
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
  const mendView = useViewStates(all => all.mendView);
  const [[rename], [lost]] = useMemo(
    () => [
      unfollowedRenames(state, {projects, entries}),
      lostNames(state.filter, {projects, entries}),
    ],
    [state, projects, entries],
  );
  const follow = (stale: FilteredView) =>
    withCurrentNames(stale, {projects, entries}, 'follow');

  if (rename) {
    return follow(state) === state ? (
      <Notice
        tone="caution"
        title={rename}
        detail="This view still goes by the old name. Change the view and save it again."
        className={className}
      />
    ) : (
      <Notice
        tone="caution"
        title={rename}
        detail="Something else has one of these names too."
        action={{
          label: 'Use the new name',
          onPress: () => mendView(scope, follow),
        }}
        className={className}
      />
    );
  }
  // What the person has typed since opening the view isn't part of it.
  return lost && !state.filter.isTyped ? (
    <Notice
      title={lost}
      detail="It may have been renamed, moved or deleted on GitHub."
      className={className}
    />
  ) : null;
}
