import {
  scopeKey,
  type ViewScope,
  type Zoom,
} from '../../domain/projectView/viewConfig';
import type {DateFieldChoice} from '../../domain/roadmap/dateFields';
import {useLocalSettings} from '../projectView/useLocalSettings';
import {defineAccountStore} from '../scope';

export function useRoadmapSettings(scope: ViewScope) {
  const {zoom = 'month', dateFields, choose} = useLocalSettings(scope);
  return {
    zoom,
    dateFields,
    chooseZoom: (chosen: Zoom) => choose({zoom: chosen}),
    chooseDateFields: (chosen: DateFieldChoice) => choose({dateFields: chosen}),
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
