import {dayRangeText, lastDayOf, today} from '../calendar';
import {nameKey} from '../text';
import type {Iteration, ProjectField, ProjectSummary} from '.';

/** A project's title, with as much more as tells it from the others. */
export function titleAmong(
  {id, title, ownerLogin, number}: ProjectSummary,
  projects: readonly ProjectSummary[],
): string {
  const namesakes = projects.filter(
    other => other.id !== id && nameKey(other.title) === nameKey(title),
  );
  if (namesakes.some(other => other.ownerLogin === ownerLogin)) {
    return `${ownerLogin} #${number} · ${title}`;
  }
  return namesakes.length > 0 ? `${ownerLogin} · ${title}` : title;
}

export const haveSameDays = (a: Iteration, b: Iteration): boolean =>
  a.startDate === b.startDate && a.duration === b.duration;

/** Gives an iteration's title, with its days if a namesake runs on others. */
export function iterationTitlesAmong(iterations: readonly Iteration[]) {
  const lastByName = new Map(iterations.map(it => [nameKey(it.title), it]));
  const ambiguous = new Set(
    iterations
      .filter(it => !haveSameDays(it, lastByName.get(nameKey(it.title)) ?? it))
      .map(({title}) => nameKey(title)),
  );
  return (iteration: Iteration): string =>
    ambiguous.has(nameKey(iteration.title))
      ? `${iteration.title} (${dayRangeText(iteration.startDate, lastDayOf(iteration), today())})`
      : iteration.title;
}

/** "No status", unless one of the values is called that. */
export function unsetTitle(noun: string, taken: readonly string[]): string {
  const title = `No ${noun}`;
  return taken.some(other => nameKey(other) === nameKey(title))
    ? `${title} (not set)`
    : title;
}

/** Fields are offered and merged by name, so an issue field must not hide behind a project's own. */
export const withDistinctNames = (fields: ProjectField[]): ProjectField[] =>
  fields.map(field =>
    field.issueFieldId &&
    fields.some(
      other => other !== field && nameKey(other.name) === nameKey(field.name),
    )
      ? {...field, name: `${field.name} (issue)`}
      : field,
  );
