import {EmptyState, FailureNotice, Skeleton, Text} from '../components/common';
import {Screen, ScrollBody, useRouter} from '../components/layout';
import {AfterClaim, SavedViewList} from '../components/projectView';
import type {SavedView} from '../domain/projectView/viewConfig';
import {destinationOf} from '../domain/routes';
import {
  useSavedViews,
  useViewsByName,
} from '../stores/preferences/savedViewsStore';
import {useViewStates} from '../stores/projectView/viewStateStore';

function SavedViews() {
  const {openScreen} = useRouter();
  const isLoaded = useSavedViews(state => state.isLoaded);
  const views = useViewsByName();
  const showSavedView = useViewStates(state => state.showSavedView);

  function open(view: SavedView) {
    showSavedView(view);
    openScreen(...destinationOf(view.scope));
  }

  if (!isLoaded) {
    return <Skeleton rows={3} />;
  }
  if (views.length === 0) {
    return (
      <AfterClaim>
        <EmptyState
          icon="bookmark"
          title="No saved views yet"
          detail="Filter a project or Followed, then tap “Save view” to come back to it here."
          action={{
            label: 'Browse projects',
            onPress: () => openScreen('Projects'),
          }}
        />
      </AfterClaim>
    );
  }
  return (
    <ScrollBody>
      <SavedViewList views={views} onOpen={open} />
      <Text size="caption" tone="ink-faint" className="pt-3 text-center">
        Swipe a view to rename or delete it.
      </Text>
    </ScrollBody>
  );
}

export function SavedViewsScreen() {
  const failure = useSavedViews(state => state.failure);
  const reload = useSavedViews(state => state.reload);
  return (
    <Screen title="Saved Views" subtitle="Kept on this device">
      {failure && (
        <FailureNotice
          failure={failure}
          onRetry={reload}
          className="mx-4 mt-3"
        />
      )}
      <SavedViews />
    </Screen>
  );
}
