import {useMemo} from 'react';
import type {ProjectSummary} from '../../domain/project';
import type {SavedView, ViewScope} from '../../domain/projectView/viewConfig';
import {useViewsByName} from '../preferences/savedViewsStore';
import {useKnownProjects} from '../project/projectFields';

export interface KnownView {
  id: string;
  name: string;
  scope: ViewScope;
  scopeTitle: string;
  /** Missing for one of GitHub's views. */
  saved?: SavedView;
}

/** The saved views, then GitHub's views of those projects that are in the cache. */
export function useKnownViews(projects: ProjectSummary[]): KnownView[] {
  const savedViews = useViewsByName();
  const cached = useKnownProjects(
    useMemo(() => projects.map(({id}) => id), [projects]),
  );
  return useMemo(() => {
    const titleOf = (scope: ViewScope) =>
      scope.kind === 'followed'
        ? 'Followed'
        : (projects.find(({id}) => id === scope.projectId)?.title ?? 'Project');
    return [
      ...savedViews.map(saved => {
        const {id, name, scope} = saved;
        return {id, name, scope, scopeTitle: titleOf(scope), saved};
      }),
      ...cached.flatMap(({id: projectId, title, views}) =>
        views.map(({id, name}): KnownView => ({
          id,
          name,
          scope: {kind: 'project', projectId},
          scopeTitle: title,
        })),
      ),
    ];
  }, [savedViews, cached, projects]);
}
