import type {Content} from '../content';
import type {Project, ProjectField, ProjectItem} from '../project';
import {
  iterationFieldOf,
  priorityFieldOf,
  statusFieldOf,
} from '../project/fields';
import {EMPTY_FILTER, type Filter} from '../projectView/viewConfig';

/** Something to triage. Without an item, it isn't in the project yet. */
export interface Candidate {
  content: Content;
  item?: ProjectItem;
}

export const firstFilterOf = (project: Project): Filter => ({
  ...EMPTY_FILTER,
  query: `is:open no:${statusFieldOf(project) ? 'status' : 'assignee'}`,
});

/** Status, priority and iteration, as far as the project has them and they have choices. */
export const triageFieldsOf = (project: Project): ProjectField[] =>
  [
    ...new Set(
      [statusFieldOf, priorityFieldOf, iterationFieldOf].flatMap(
        fieldOf => fieldOf(project) ?? [],
      ),
    ),
  ].filter(({options, iterations}) => options.length + iterations.length > 0);
