import {useMemo} from 'react';
import {fetchProjectId} from '../../api/github/project/directory';
import {Failure} from '../../domain/failure';
import type {ProjectTarget} from '../../domain/links/linkTarget';
import type {Project} from '../../domain/project';
import {arrangementOf} from '../../domain/projectView/arrangement';
import {EMPTY_FILTER, viewConfigOf} from '../../domain/projectView/viewConfig';
import {qualifiersIn} from '../../domain/query/qualifiers';
import {nameKey} from '../../domain/text';
import {useAllProjects} from '../project/openedProjects';
import {projectFields, useKnownProjects} from '../project/projectFields';
import {useViewStates} from '../projectView/viewStateStore';
import {defineResource, useResource, type LiveResource} from '../resource';
import type {Account} from '../scope';
import {toastsOf} from '../toastStore';

const numberedProject = defineResource<{owner: string; number: number}, string>(
  {
    name: 'numberedProject',
    staleAfterMs: Infinity,
    async fetch({owner, number}, {account, github}) {
      if (!account.access.readProjects) {
        throw new Failure('missingScope');
      }
      return fetchProjectId(github, owner, number);
    },
  },
);

const viewOf = ({views}: Project, {viewNumber}: ProjectTarget) =>
  views.find(({number}) => number === viewNumber);

export interface LinkedProject {
  projectId: string;
  /** Read only for a link that names a view. */
  project?: Project;
}

/** The project behind a link. GitHub is asked only for what the device doesn't know. */
export function useLinkedProject(
  target: ProjectTarget,
): LiveResource<LinkedProject> {
  const owner = nameKey(target.owner);
  const {number, viewNumber} = target;
  const listedId = useAllProjects().find(
    it => it.number === number && nameKey(it.ownerLogin) === owner,
  )?.id;
  const lookup = useResource(
    numberedProject,
    listedId ? undefined : {owner, number},
  );
  const projectId = listedId ?? lookup.data;

  const ids = useMemo(() => (projectId ? [projectId] : []), [projectId]);
  const project = useKnownProjects(ids).find(({id}) => id === projectId);
  const lacksView = viewNumber && !(project && viewOf(project, target));
  const outline = useResource(projectFields, lacksView ? projectId : undefined);

  const isKnown = !lacksView || (project && !outline.isLoading);
  return {
    ...(projectId ? outline : lookup),
    data: projectId && isKnown ? {projectId, project} : undefined,
  };
}

/** Sets the project to the link's view and filter. */
export function showLinkedView(
  account: Account,
  {projectId, project}: LinkedProject,
  target: ProjectTarget,
): void {
  const {showGitHubView, update} = useViewStates.of(account).getState();
  const scope = {kind: 'project', projectId} as const;
  const view = project && viewOf(project, target);
  const query = target.filterQuery;

  if (query === undefined || query === view?.filter) {
    showGitHubView(scope, view?.id);
  } else {
    // A search would narrow the view's filter, where GitHub replaces it.
    const filter = {
      ...EMPTY_FILTER,
      query,
      githubQualifiers: qualifiersIn(query),
    };
    showGitHubView(scope, undefined);
    update(
      scope,
      view ? viewConfigOf({...arrangementOf(view, project), filter}) : {filter},
    );
  }
  if (target.viewNumber && !view) {
    toastsOf(account).show({message: 'The link’s view wasn’t found'});
  }
}
