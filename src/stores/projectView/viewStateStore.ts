import {
  EMPTY_FILTER,
  scopeKey,
  viewConfigOf,
  type Filter,
  type FilteredView,
  type LayoutChoice,
  type LocalSettings,
  type SavedView,
  type ViewScope,
} from '../../domain/projectView/viewConfig';
import {layoutKey, useLastLayouts} from '../preferences/layoutsStore';
import {savedViewsOf, saveView} from '../preferences/savedViewsStore';
import {useLastSettings} from '../preferences/viewSettingsStore';
import {defineAccountStore} from '../scope';

/**
 * How one project, or Followed, is being looked at. What isn't chosen here comes
 * from GitHub's view, or else from the device's settings.
 */
export interface ViewState extends FilteredView {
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
  /** For a change that builds on the state, which is drawn later than a quick second tap comes. */
  amend(
    scope: ViewScope,
    changesTo: (state: ViewState) => Partial<ViewState>,
  ): void;
  changeFilter(scope: ViewScope, changes: Partial<Filter>): void;
  clearFilter(scope: ViewScope): void;
  /** The scope, or its view from GitHub, also opens in it from now on. */
  chooseLayout(scope: ViewScope, chosen: LayoutChoice): Promise<void>;
  toggleGroup(scope: ViewScope, groupKey: string): void;
  /** Starts afresh from one of the project's views, or from all its items. */
  showGitHubView(scope: ViewScope, githubViewId: string | undefined): void;
  showSavedView(view: SavedView): void;
  /** Changes what is shown, and the saved view or remembered settings that it came from. */
  mendView(
    scope: ViewScope,
    mend: (view: FilteredView, isSaved: boolean) => FilteredView,
  ): Promise<void>;
}

const FRESH: ViewState = {filter: EMPTY_FILTER, collapsed: {}, isTyping: false};

export const viewStateIn = ({byScope}: ViewStates, scope: ViewScope) =>
  byScope[scopeKey(scope)] ?? FRESH;

/** Unless it is saved, a view's sum and date fields are kept apart from its state. */
export const withSettings = (
  state: ViewState,
  {sum, dateFields}: LocalSettings = {},
): ViewState => (state.savedViewId ? state : {...state, sum, dateFields});

export const useViewStates = defineAccountStore<ViewStates>(
  account => (set, get) => {
    const current = (scope: ViewScope) => viewStateIn(get(), scope);
    const show = (scope: ViewScope, state: ViewState) =>
      set({byScope: {...get().byScope, [scopeKey(scope)]: state}});
    const update = (scope: ViewScope, changes: Partial<ViewState>) =>
      show(scope, {...current(scope), ...changes});

    return {
      byScope: {},
      update,

      amend: (scope, changesTo) => update(scope, changesTo(current(scope))),

      changeFilter: (scope, changes) =>
        update(scope, {filter: {...current(scope).filter, ...changes}}),

      clearFilter: scope =>
        update(scope, {
          filter: EMPTY_FILTER,
          githubViewId: undefined,
          savedViewId: undefined,
        }),

      async chooseLayout(scope, chosen) {
        update(scope, {layout: {...current(scope).layout, ...chosen}});
        const {values, save} = useLastLayouts.of(account.app).getState();
        const key = layoutKey(scope, current(scope).githubViewId);
        await save(key, {...values[key], ...chosen});
      },

      toggleGroup(scope, key) {
        const {collapsed} = current(scope);
        update(scope, {collapsed: {...collapsed, [key]: !collapsed[key]}});
      },

      showGitHubView: (scope, githubViewId) =>
        show(scope, {...FRESH, githubViewId}),

      showSavedView: view =>
        show(view.scope, {
          ...FRESH,
          ...viewConfigOf(view),
          savedViewId: view.id,
        }),

      async mendView(scope, mend) {
        const {values, save} = useLastSettings.of(account).getState();
        const key = layoutKey(scope, current(scope).githubViewId);
        const state = withSettings(current(scope), values[key]);
        const mended = mend(state, Boolean(state.savedViewId));
        if (mended !== state) {
          update(scope, mended);
        }
        const {sum, dateFields} = mended;
        if (
          !state.savedViewId &&
          (sum !== state.sum || dateFields !== state.dateFields)
        ) {
          await save(key, {...values[key], sum, dateFields});
        }
        const saved = savedViewsOf(account).values[state.savedViewId ?? ''];
        const stored = saved && mend(saved, true);
        if (stored && stored !== saved) {
          await saveView(account, {...saved, ...stored});
        }
      },
    };
  },
);
