import {createWalk} from '../../../api/github/projectItem/walk';
import {LARGE_PROJECT} from '../../../domain/projectItem/syncStrategy';
import {approximateQuery} from '../../../domain/projectView/approximateQuery';
import type {ItemView} from '../../projectView/itemView';
import {defineResource, useResources} from '../../resource';
import {useDebouncedValue} from '../../useDebouncedValue';
import type {ProjectItems} from './projectItems';
import {projectRowsOf} from './projectRows';

/** These reads skip the queue, so they must fit in the processing time that the first load leaves. */
const MOST_ROWS = 300;

/** Puts a filter's rows into the record store. Its data is how many. */
export const viewItems = defineResource<
  {projectId: string; query: string},
  number
>({
  name: 'viewItems',
  isCached: false,
  staleAfterMs: Infinity,

  async fetch({projectId, query}, context) {
    const rows = projectRowsOf(projectId, context);
    const walk = createWalk();
    await walk.advance(
      () => MOST_ROWS,
      (from, size) => rows.readPage({...from, query}, size),
      () => rows.append(walk.ids),
    );
    return walk.ids.length;
  },
});

/** A large project's first load takes minutes, so the open view's rows go ahead of it. */
export function useViewItemsFirst(
  {state, context, projects}: ItemView,
  {loads}: ProjectItems,
): void {
  const filter = useDebouncedValue(state.filter);
  const isLoading = (id: string) =>
    loads.some(({projectId, isPartial}) => projectId === id && isPartial);
  useResources(
    viewItems,
    projects
      .filter(({id, itemCount}) => itemCount > LARGE_PROJECT && isLoading(id))
      .map(project => ({
        projectId: project.id,
        query: approximateQuery(filter, project, context.viewQuery),
      }))
      .filter(({query}) => query),
  );
}
