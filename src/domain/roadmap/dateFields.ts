import type {Project, ProjectField, ProjectItem} from '../project';
import {iterationFieldOf, startFieldOf, targetFieldOf} from '../project/fields';
import {fieldFor, type ViewConfig} from '../projectView/viewConfig';

export const ENDS = ['start', 'target'] as const;
export type End = (typeof ENDS)[number];

/** The date or iteration fields at which a project's items start and end. One may serve as both. */
export interface DateFields extends Record<End, ProjectField> {
  /** The iteration field that places an item which has neither date. */
  fallback?: ProjectField;
}

export type DateFieldChoice = ViewConfig['dateFields'];

export const holdsDates = ({type}: ProjectField): boolean =>
  type === 'date' || type === 'iteration';

/** GitHub's API doesn't say which fields a roadmap view uses. */
function guessDateFields(project: Project): DateFields | undefined {
  const iteration = iterationFieldOf(project);
  const [first, second] = project.fields.filter(({type}) => type === 'date');
  const namedStart = startFieldOf(project);
  const namedTarget = targetFieldOf(project);
  const start = namedStart ?? namedTarget ?? iteration ?? first;
  const target = namedTarget ?? namedStart ?? iteration ?? second ?? first;
  return start && target && {start, target, fallback: iteration};
}

/** Undefined unless the project has both. */
export function chosenDateFields(
  project: Project,
  choice: DateFieldChoice,
): DateFields | undefined {
  const dated = {...project, fields: project.fields.filter(holdsDates)};
  const [start, target] = ENDS.map(
    end => choice && fieldFor(dated, choice[end]),
  );
  return start && target && {start, target};
}

/** Undefined if the project has no date or iteration field. */
export const dateFieldsOf = (project: Project, choice?: DateFieldChoice) =>
  chosenDateFields(project, choice) ?? guessDateFields(project);

/** The fields that one item's bar comes from. */
export function barFieldsOf(
  {fieldValues}: ProjectItem,
  fields: DateFields,
): DateFields {
  const {fallback} = fields;
  const isDated = ENDS.some(end => fieldValues[fields[end].id]);
  return !isDated && fallback && fieldValues[fallback.id]
    ? {start: fallback, target: fallback}
    : fields;
}
