import {useShallow} from 'zustand/react/shallow';
import {Failure} from '../domain/failure';
import {outcomeOf, type Outcome} from '../domain/outcome';
import {
  DEFAULT_DISPLAY,
  type DisplaySettings,
  type FollowedProject,
  type PhoneLayout,
} from '../domain/preferences';
import {cleanViewName, viewNameProblem} from '../domain/projectView/names';
import type {SavedView} from '../domain/projectView/viewConfig';
import {sortedByName} from '../domain/text';
import {openPreferences} from '../storage/preferences';
import {defineStore} from './scope';
import {toastsOf} from './toastStore';

export type NewView = Omit<SavedView, 'id' | 'createdAt'>;

interface PreferencesState {
  /** False until the first read has ended, well or not. */
  isLoaded: boolean;
  whenLoaded: Promise<void>;
  /** Why some stored preferences are missing here. */
  failure?: Failure;
  /** In the order they were followed. */
  followed: FollowedProject[];
  display: DisplaySettings;
  /** By name. */
  savedViews: SavedView[];
  /** By scope key. A phone shows the list unless this says otherwise. */
  phoneLayouts: Record<string, PhoneLayout>;

  reload(): Promise<void>;
  setFollowed(projectId: string, isFollowed: boolean): Promise<Outcome>;
  setDisplay<Name extends keyof DisplaySettings>(
    name: Name,
    value: DisplaySettings[Name],
  ): Promise<Outcome>;
  setPhoneLayout(key: string, layout: PhoneLayout): Promise<Outcome>;
  saveView(view: NewView | SavedView): Promise<Outcome<SavedView>>;
  deleteView(id: string): Promise<Outcome>;
}

// Hermes has no crypto, and these ids need only differ on one device.
const randomUuid = () =>
  'xxxxxxxx-xxxx-4xxx-8xxx-xxxxxxxxxxxx'.replace(/x/g, () =>
    Math.floor(Math.random() * 16).toString(16),
  );

const byName = (views: Iterable<SavedView>) =>
  sortedByName(views, ({name}) => name);

/** What stays on the device, also after signing out. Failures are toasted here. */
export const usePreferences = defineStore<PreferencesState>(
  app => (set, get) => {
    const shelves = openPreferences(app.services.keyValueStore);
    const report = toastsOf(app).showFailure;

    async function reload() {
      const all = await Promise.all([
        shelves.followed.readAll(),
        shelves.display.readAll(),
        shelves.views.readAll(),
        shelves.layouts.readAll(),
      ]);
      const [followed, display, views, layouts] = all;
      const failure = all.find(contents => contents.failure)?.failure;
      set({
        isLoaded: true,
        failure,
        followed: sortedByName(followed.values.values(), it => it.followedAt),
        display: Object.assign({}, DEFAULT_DISPLAY, ...display.values.values()),
        savedViews: byName(views.values.values()),
        phoneLayouts: Object.fromEntries(layouts.values),
      });
      if (failure) {
        report(failure);
      }
    }

    /** Changes are stored before they are shown, so what is shown is kept. */
    async function change<Value>(
      storeAndShow: () => Promise<Value>,
    ): Promise<Outcome<Value>> {
      await get().whenLoaded;
      if (get().failure?.facts.code === 'unread') {
        await reload();
      }
      const outcome = await outcomeOf(storeAndShow());
      if (!outcome.ok) {
        report(outcome.failure);
      }
      return outcome;
    }

    const viewsWithout = (id: string) =>
      get().savedViews.filter(view => view.id !== id);

    return {
      isLoaded: false,
      whenLoaded: reload(),
      followed: [],
      display: DEFAULT_DISPLAY,
      savedViews: [],
      phoneLayouts: {},
      reload,

      setFollowed: (projectId, isFollowed) =>
        change(async () => {
          const entry = isFollowed
            ? {projectId, followedAt: new Date().toISOString()}
            : undefined;
          await shelves.followed.write(projectId, entry);
          const others = get().followed.filter(
            other => other.projectId !== projectId,
          );
          set({followed: entry ? [...others, entry] : others});
        }),

      setDisplay: (name, value) =>
        change(async () => {
          await shelves.display.write(name, {[name]: value});
          set({display: {...get().display, [name]: value}});
        }),

      setPhoneLayout: (key, layout) =>
        change(async () => {
          await shelves.layouts.write(key, layout);
          set({phoneLayouts: {...get().phoneLayouts, [key]: layout}});
        }),

      saveView: draft =>
        change(async () => {
          const problem = viewNameProblem(draft.name);
          if (problem) {
            throw new Failure('rejected', problem);
          }
          const view = {
            id: randomUuid(),
            createdAt: new Date().toISOString(),
            ...draft,
            name: cleanViewName(draft.name),
          };
          await shelves.views.write(view.id, view);
          set({savedViews: byName([...viewsWithout(view.id), view])});
          return view;
        }),

      deleteView: id =>
        change(async () => {
          await shelves.views.write(id, undefined);
          set({savedViews: viewsWithout(id)});
        }),
    };
  },
);

export const useIsFollowed = (projectId: string): boolean =>
  usePreferences(({followed}) =>
    followed.some(entry => entry.projectId === projectId),
  );

export const useFollowedIds = (): string[] =>
  usePreferences(useShallow(({followed}) => followed.map(it => it.projectId)));
