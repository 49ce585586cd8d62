import {filterToSave} from '../../../domain/projectView/savedFilter';
import {summarizeView} from '../../../domain/projectView/summary';
import {viewConfigOf} from '../../../domain/projectView/viewConfig';
import {useSavedViews} from '../../../stores/preferences/savedViewsStore';
import type {ItemView} from '../../../stores/projectView/itemView';
import {useLocalSettings} from '../../../stores/projectView/useLocalSettings';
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
  const {scope, layoutBySize, grouping, swimlanes, sort, shownFields, context} =
    view;
  const {filter, savedViewId} = view.state;
  const {sum, dateFields, zoom} = useLocalSettings(scope);
  const showToast = useToasts(state => state.show);
  const showSavedView = useViewStates(state => state.showSavedView);
  const name = useSavedViews(
    ({values}) => values[savedViewId ?? '']?.name ?? '',
  );
  const config = viewConfigOf({
    ...view.state,
    layout: layoutBySize,
    grouping,
    swimlanes,
    sort,
    shownFields,
    sum,
    dateFields,
    zoom,
    filter: filterToSave(filter, {...context, entries: view.entries}),
  });
  const draft = {...config, name, scope};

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
