import {readProject} from '../api/github/project';
import {defineResource} from './resource';

/** A project's title and fields without its items, by id. Read it with `useProject`. */
export const projectFields = defineResource<string, true>({
  name: 'projectFields',
  holds: (_, projectId) => ({projectIds: [projectId]}),
  async fetch(projectId, {github, put}) {
    put({projects: [await readProject(github, projectId)]});
    return true;
  },
});
