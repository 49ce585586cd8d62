import {shallow} from 'zustand/shallow';
import type {MyWorkBucket} from '../../domain/myWork';
import {useViewStates, type ViewState} from '../projectView/viewStateStore';
import {defineAccountStore} from '../scope';

export interface Place {
  tab: string;
  /** The project that the Projects tab has open. */
  projectId?: string;
  bucket: MyWorkBucket;
}

interface SavedPlace {
  place: Place;
  byScope: Record<string, ViewState>;
}

interface PlaceState {
  isLoaded: boolean;
  place: Place;
  keep(changes: Partial<Place>): void;
}

const CACHE_ID = 'place';

/**
 * Where the person is, and how each view is arranged, for the next launch. It is
 * in the cache, so that it goes at sign-out with the searches that it holds.
 */
export const usePlace = defineAccountStore<PlaceState>(
  account => (set, get) => {
    const viewStates = useViewStates.of(account);

    function save() {
      const {byScope} = viewStates.getState();
      // A search is kept once its box loses the keyboard, not at each keystroke.
      if (!Object.values(byScope).some(({isTyping}) => isTyping)) {
        const data: SavedPlace = {place: get().place, byScope};
        account.cache.write('resource', {id: CACHE_ID, data, isPinned: true});
      }
    }

    account.cache.read('resource', [CACHE_ID]).then(([entry]) => {
      const saved = entry?.data as SavedPlace | undefined;
      viewStates.setState(({byScope}) => ({
        byScope: {...saved?.byScope, ...byScope},
      }));
      viewStates.subscribe(save);
      set({isLoaded: true, place: saved?.place ?? get().place});
    });

    return {
      isLoaded: false,
      place: {tab: 'MyWork', bucket: 'assigned'},
      keep(changes) {
        const place = {...get().place, ...changes};
        if (!shallow(place, get().place)) {
          set({place});
          save();
        }
      },
    };
  },
);
