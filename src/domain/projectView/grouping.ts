import {lastDayOf, today, type Day} from '../calendar';
import type {Content} from '../content';
import {memoize} from '../memo';
import type {
  Entry,
  FieldValue,
  Iteration,
  OptionColor,
  Project,
  ProjectField,
} from '../project';
import {
  iterationTitlesAmong,
  titleAmong,
  unsetTitle,
} from '../project/duplicateNames';
import {iterationFieldOf, statusFieldOf} from '../project/fields';
import {choiceIdOf} from '../project/fieldValues';
import {nameKey, sortedByName} from '../text';
import {choicesOf, mergeChoices} from './fieldGroups';
import {
  BUILT_IN_GROUPINGS,
  fieldFor,
  type ContentPart,
  type Grouping,
} from './viewConfig';

/** A section of the list, or a column or swimlane of the board. */
export interface Group {
  key: string;
  title: string;
  grouping: Grouping;
  entries: Entry[];
  /** "No status" and its like. */
  isUnset: boolean;
  color?: OptionColor;
  iteration?: Iteration;
  /** When grouping by a part of the content, one that has the group's value. */
  example?: Content;
  /** Set when grouping by project. */
  projectId?: string;
  /** By project id, the field value that puts an item here. */
  values: Record<string, FieldValue>;
}

/** The field of this project that a grouping goes by. */
export function groupingFieldOf(
  project: Project,
  grouping: Grouping,
): ProjectField | undefined {
  switch (grouping.by) {
    case 'status':
      return statusFieldOf(project);
    case 'iteration':
      return iterationFieldOf(project);
    case 'field': {
      const field = fieldFor(project, grouping.field);
      return field && canGroupBy(field) ? field : undefined;
    }
    default:
      return undefined;
  }
}

export const canGroupBy = ({type}: ProjectField): boolean =>
  type === 'single_select' || type === 'iteration';

export const goesByField = ({by}: Grouping): boolean =>
  by === 'status' || by === 'iteration' || by === 'field';

export const groupingFits = (
  grouping: Grouping,
  projects: readonly Project[],
): boolean =>
  !goesByField(grouping) ||
  projects.some(project => groupingFieldOf(project, grouping));

/** "status", "assignee" or a field's own name, for use in a sentence. */
export const groupingNoun = (grouping: Grouping): string =>
  grouping.by === 'field' ? grouping.field.name : grouping.by;

const newGroup = (grouping: Grouping, key: string, title: string): Group => ({
  key: `${groupingNoun(grouping)}/${key}`,
  title,
  grouping,
  entries: [],
  isUnset: false,
  values: {},
});

/** What the field in a group's key may be called, since "Q1/2027" has no clear end. A built-in grouping has none. */
export function fieldNamesIn(groupKey: string): string[] {
  const nouns = [...groupKey.matchAll(/\/(?=\d*\/|$)/g)].map(({index}) =>
    groupKey.slice(0, index),
  );
  return BUILT_IN_GROUPINGS.some(by => by === nouns[0]) ? [] : nouns;
}

const unsetGroup = (grouping: Grouping, others: Group[] = []): Group => ({
  ...newGroup(
    grouping,
    '',
    unsetTitle(
      groupingNoun(grouping),
      others.map(({title}) => title),
    ),
  ),
  isUnset: true,
});

function groupByField(
  entries: readonly Entry[],
  projects: readonly Project[],
  grouping: Grouping,
  day: Day,
): Group[] {
  const groups: Group[] = [];
  const finders = new Map<string, (entry: Entry) => Group | undefined>();
  const titleOf = iterationTitlesAmong(
    projects.flatMap(it => groupingFieldOf(it, grouping)?.iterations ?? []),
  );
  for (const project of projects) {
    const field = groupingFieldOf(project, grouping);
    if (field) {
      const byChoice = mergeChoices(
        groups,
        (key, title) => newGroup(grouping, key, title),
        project.id,
        choicesOf(field, titleOf),
      );
      finders.set(project.id, ({item}) =>
        byChoice.get(choiceIdOf(item.fieldValues[field.id]) ?? ''),
      );
    }
  }

  const unset = unsetGroup(grouping, groups);
  entries.forEach(entry => {
    const group = finders.get(entry.project.id)?.(entry);
    (group ?? unset).entries.push(entry);
  });

  const isSpent = (group: Group) =>
    group.iteration &&
    group.entries.length === 0 &&
    lastDayOf(group.iteration) < day;
  const shown = groups.filter(group => !isSpent(group));
  return [
    ...sortedByName(shown, ({iteration}) => iteration?.startDate ?? ''),
    unset,
  ];
}

export const CONTENT_TITLES: Record<
  ContentPart,
  (content: Content) => string | undefined
> = {
  // As on GitHub, people who share an item make a group of their own.
  assignee: ({assignees}) =>
    assignees.length > 1
      ? assignees
          .map(({login}) => login)
          .sort()
          .join(', ')
      : assignees[0]?.login,
  milestone: ({milestone}) => milestone?.title,
  repository: ({repository}) => repository?.nameWithOwner,
  type: ({issueType}) => issueType,
  parent: ({parent}) => parent && `${parent.title} #${parent.number}`,
};

function groupByContent(entries: readonly Entry[], by: ContentPart): Group[] {
  const titleOf = CONTENT_TITLES[by];
  const groups = new Map<string, Group>();
  const keyOf = memoize(nameKey);
  function groupFor(example: Content, title: string) {
    // Issues of two repositories can share both title and number.
    const key = (by === 'parent' && example.parent?.id) || keyOf(title);
    const group = groups.get(key) ?? {
      ...newGroup({by}, `/${key}`, title),
      example,
    };
    groups.set(key, group);
    return group;
  }

  const unset = unsetGroup({by});
  entries.forEach(entry => {
    const {content} = entry;
    const title = content && titleOf(content);
    (title ? groupFor(content, title) : unset).entries.push(entry);
  });
  return [...sortedByName(groups.values(), ({title}) => title), unset];
}

function groupByProject(
  entries: readonly Entry[],
  projects: readonly Project[],
): Group[] {
  const groups = new Map<string, Group>();
  const open = (project: Project) => {
    const {id} = project;
    const group = newGroup({by: 'project'}, id, titleAmong(project, projects));
    group.projectId = id;
    groups.set(id, group);
    return group;
  };
  projects.forEach(open);
  entries.forEach(entry =>
    (groups.get(entry.project.id) ?? open(entry.project)).entries.push(entry),
  );
  return [...groups.values()];
}

/**
 * Puts each entry in exactly one group, keeping their order. Every option has a
 * group, even an empty one, and so has every iteration that isn't over.
 */
export function groupEntries(
  entries: readonly Entry[],
  projects: readonly Project[],
  grouping: Grouping,
  day: Day = today(),
): Group[] {
  switch (grouping.by) {
    case 'none':
      return [
        {...newGroup(grouping, '', 'All items'), entries: entries.slice()},
      ];
    case 'project':
      return groupByProject(entries, projects);
    case 'status':
    case 'iteration':
    case 'field':
      return groupByField(entries, projects, grouping, day);
    default:
      return groupByContent(entries, grouping.by);
  }
}
