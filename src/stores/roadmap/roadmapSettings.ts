import * as v from 'valibot';
import {
  DateFieldChoiceSchema,
  scopeKey,
  type ViewScope,
} from '../../domain/projectView/viewConfig';
import type {DateFieldChoice} from '../../domain/roadmap/dateFields';
import {ZOOMS, type Zoom} from '../../domain/roadmap/timeline';
import {layoutKey} from '../preferences/layoutsStore';
import {defineAccountPreference} from '../preferences/preference';
import {useViewStates, viewStateIn} from '../projectView/viewStateStore';
import {defineAccountStore} from '../scope';

/** By `layoutKey`: what GitHub's API doesn't tell of a roadmap, as last chosen here. */
export const useRoadmapChoices = defineAccountPreference({
  name: 'roadmaps',
  schema: v.object({
    zoom: v.optional(v.picklist(ZOOMS)),
    dateFields: v.optional(DateFieldChoiceSchema),
  }),
});

/** The zoom and date fields of the view that a scope shows. A saved view brings its own fields. */
export function useRoadmapSettings(scope: ViewScope) {
  const key = useViewStates(all =>
    layoutKey(scope, viewStateIn(all, scope).githubViewId),
  );
  const ofView = useViewStates(all => viewStateIn(all, scope).dateFields);
  const update = useViewStates(all => all.update);
  const chosen = useRoadmapChoices(({values}) => values[key]);
  const save = useRoadmapChoices(state => state.save);
  return {
    zoom: chosen?.zoom ?? 'month',
    dateFields: ofView ?? chosen?.dateFields,
    chooseZoom: (zoom: Zoom) => save(key, {...chosen, zoom}),
    chooseDateFields(dateFields: DateFieldChoice) {
      update(scope, {dateFields});
      return save(key, {...chosen, dateFields});
    },
  };
}

interface TodayRequests {
  /** By scope key. A roadmap scrolls to today when its count goes up. */
  counts: Record<string, number>;
  showToday(scope: ViewScope): void;
}

export const useTodayRequests = defineAccountStore<TodayRequests>(
  () => set => ({
    counts: {},
    showToday: scope =>
      set(({counts}) => {
        const key = scopeKey(scope);
        return {counts: {...counts, [key]: (counts[key] ?? 0) + 1}};
      }),
  }),
);
