import {summarizeView} from '../../../domain/projectView/summary';
import {joinQueries} from '../../../domain/query/parse';
import {usePreferences} from '../../../stores/preferencesStore';
import type {ItemView} from '../../../stores/projectView/itemView';
import {useViewStates} from '../../../stores/projectView/viewStateStore';
import {useToasts} from '../../../stores/toastStore';
import {ViewNameSheet} from './ViewNameSheet';

export function SaveViewSheet({
  view,
  onClose,
}: {
  view: ItemView;
  onClose(): void;
}) {
  const {scope, grouping, sort, context} = view;
  const {filter, savedViewId} = view.state;
  const showToast = useToasts(state => state.show);
  const showSavedView = useViewStates(state => state.showSavedView);
  const name = usePreferences(
    ({savedViews}) => savedViews.find(({id}) => id === savedViewId)?.name ?? '',
  );
  // A saved view stands alone, whatever becomes of the GitHub view that it began as.
  const query = joinQueries(context.viewQuery ?? '', filter.query);
  const draft = {name, scope, grouping, sort, filter: {...filter, query}};

  return (
    <ViewNameSheet
      title="Save view"
      subtitle={summarizeView(draft, view.projects)}
      view={draft}
      onSaved={saved => {
        showSavedView(saved);
        showToast({message: `Saved “${saved.name}”`});
      }}
      onClose={onClose}
    />
  );
}
