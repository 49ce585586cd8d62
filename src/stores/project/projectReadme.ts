import {
  fetchProjectReadme,
  type ProjectReadme,
} from '../../api/github/project/readme';
import {defineResource} from '../resource';

/** A project's description and README, by its id. */
export const projectReadme = defineResource<string, ProjectReadme>({
  name: 'projectReadme',
  staleAfterMs: 10 * 60_000,
  fetch: (projectId, {github}) => fetchProjectReadme(github, projectId),
});
