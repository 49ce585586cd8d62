import {
  withReplacement,
  type GoneChoice,
} from '../../domain/projectView/choices';
import {
  EMPTY_FILTER,
  scopeKey,
  type Choice,
  type Filter,
  type Grouping,
  type SavedView,
  type Sort,
  type ViewScope,
} from '../../domain/projectView/viewConfig';
import {usePreferences} from '../preferencesStore';
import {defineAccountStore} from '../scope';

/** How one project, or Followed, is being looked at. */
export interface ViewState {
  filter: Filter;
  /** Chosen here. Otherwise GitHub's view decides, or the display settings. */
  grouping?: Grouping;
  sort?: Sort;
  githubViewId?: string;
  savedViewId?: string;
  /** By group key. */
  collapsed: Record<string, boolean>;
  /** The search box has the keyboard, so its last word may be unfinished. */
  isTyping: boolean;
}

interface ViewStates {
  byScope: Record<string, ViewState>;
  update(scope: ViewScope, changes: Partial<ViewState>): void;
  changeFilter(scope: ViewScope, changes: Partial<Filter>): void;
  clearFilter(scope: ViewScope): void;
  toggleGroup(scope: ViewScope, groupKey: string): void;
  /** Starts afresh from one of the project's views, or from all its items. */
  showGitHubView(scope: ViewScope, githubViewId: string | undefined): void;
  showSavedView(view: SavedView): void;
  /** Also mends the saved view that the choice came from. */
  replaceChoice(
    scope: ViewScope,
    gone: GoneChoice,
    by: Choice[],
  ): Promise<void>;
}

const FRESH: ViewState = {filter: EMPTY_FILTER, collapsed: {}, isTyping: false};

export const viewStateIn = ({byScope}: ViewStates, scope: ViewScope) =>
  byScope[scopeKey(scope)] ?? FRESH;

export const useViewStates = defineAccountStore<ViewStates>(
  ({app}) =>
    (set, get) => {
      const current = (scope: ViewScope) => viewStateIn(get(), scope);
      const show = (scope: ViewScope, state: ViewState) =>
        set({byScope: {...get().byScope, [scopeKey(scope)]: state}});
      const update = (scope: ViewScope, changes: Partial<ViewState>) =>
        show(scope, {...current(scope), ...changes});

      return {
        byScope: {},
        update,

        changeFilter: (scope, changes) =>
          update(scope, {filter: {...current(scope).filter, ...changes}}),

        clearFilter: scope =>
          update(scope, {
            filter: EMPTY_FILTER,
            githubViewId: undefined,
            savedViewId: undefined,
          }),

        toggleGroup(scope, key) {
          const {collapsed} = current(scope);
          update(scope, {collapsed: {...collapsed, [key]: !collapsed[key]}});
        },

        showGitHubView: (scope, githubViewId) =>
          show(scope, {...FRESH, githubViewId}),

        showSavedView: ({id, scope, filter, grouping, sort}) =>
          show(scope, {...FRESH, filter, grouping, sort, savedViewId: id}),

        async replaceChoice(scope, gone, by) {
          const {filter, savedViewId} = current(scope);
          update(scope, {filter: withReplacement(filter, gone, by)});
          const {savedViews, saveView} = usePreferences.of(app).getState();
          const saved = savedViews.find(({id}) => id === savedViewId);
          if (saved) {
            await saveView({
              ...saved,
              filter: withReplacement(saved.filter, gone, by),
            });
          }
        },
      };
    },
);
