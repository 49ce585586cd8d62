import {EmptyState, FailureNotice, Skeleton, Text} from '../components/common';
import {Screen, ScrollBody, useRouter} from '../components/layout';
import {SavedViewList} from '../components/projectView';
import type {SavedView} from '../domain/projectView/viewConfig';
import {usePreferences} from '../stores/preferencesStore';
import {useViewStates} from '../stores/projectView/viewStateStore';

function SavedViews() {
  const {openScreen} = useRouter();
  const isLoaded = usePreferences(state => state.isLoaded);
  const views = usePreferences(state => state.savedViews);
  const showSavedView = useViewStates(state => state.showSavedView);

  function open(view: SavedView) {
    showSavedView(view);
    if (view.scope.kind === 'project') {
      openScreen('Project', {projectId: view.scope.projectId});
    } else {
      openScreen('Followed');
    }
  }

  if (!isLoaded) {
    return <Skeleton rows={3} />;
  }
  if (views.length === 0) {
    return (
      <EmptyState
        icon="bookmark"
        title="No saved views yet"
        detail="Filter a project or Followed, then tap “Save view” to come back to it here."
        action={{
          label: 'Browse projects',
          onPress: () => openScreen('Projects'),
        }}
      />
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
  const failure = usePreferences(state => state.failure);
  const reload = usePreferences(state => state.reload);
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
