import {layoutAt, type Layout} from '../../../domain/projectView/viewConfig';
import type {ItemView} from '../../../stores/projectView/itemView';
import {useViewStates} from '../../../stores/projectView/viewStateStore';
import {useIsWide} from '../../../theme';

/** A view's layout in a window of this width, and the way to choose another. */
export function useLayout(view: ItemView) {
  const width = useIsWide() ? 'wide' : 'narrow';
  const choose = useViewStates(state => state.chooseLayout);
  return {
    layout: layoutAt(view, width),
    chooseLayout: (layout: Layout) => choose(view.scope, {[width]: layout}),
  };
}
