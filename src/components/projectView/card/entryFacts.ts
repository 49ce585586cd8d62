import {shortDay, type Day} from '../../../domain/calendar';
import type {DoneChoices} from '../../../domain/planning/figures';
import type {Entry} from '../../../domain/project';
import {isBlocked, isOverdue} from '../../../domain/projectItem/attention';
import {projectFieldOf} from '../../../domain/projectView/shownFields';
import type {ShownField} from '../../../domain/projectView/viewConfig';
import {nameKey} from '../../../domain/text';
import type {ViewFields} from '../../../stores/projectView/useViewFields';
import type {FactProps} from '../../common';
import {BLOCKED} from '../../content/list/blockedFact';
import {shownValueOf, type ShownValue, type Tag} from './shownValue';

/** Without an icon it is drawn as a badge. */
export type EntryFact = Tag & Partial<FactProps>;

const MAX_TAGS = 4;

/** The first few, then "+2". */
export const firstTags = (tags: Tag[], max: number): Tag[] =>
  tags.length > max
    ? [...tags.slice(0, max), {label: `+${tags.length - max}`, isRigid: true}]
    : tags;

function fieldFact(
  {project}: Entry,
  shown: ShownField,
  {text, isTargetDate}: ShownValue,
  today: Day,
): EntryFact {
  const {name, type} = projectFieldOf(shown, project) ?? {};
  if (type === 'number') {
    return {label: `${name} ${text}`};
  }
  if (type !== 'date') {
    return {icon: type === 'iteration' ? 'repeat' : 'file-text', label: text};
  }
  const day = shortDay(text, today);
  return {icon: 'calendar', label: isTargetDate ? day : `${name} ${day}`};
}

function factOf(
  entry: Entry,
  shown: ShownField,
  value: ShownValue,
  today: Day,
): EntryFact | undefined {
  const {parent, repository, linkedPullRequests} = entry.content ?? {};
  const label = value.text;
  switch (shown.by) {
    case 'field':
      return fieldFact(entry, shown, value, today);
    case 'milestone':
      return {icon: 'milestone', label};
    case 'type':
      return {icon: 'shapes', label};
    case 'subIssues':
      return {icon: 'list-tree', label};
    case 'updated':
      return {icon: 'clock', label: `Updated ${shortDay(label, today)}`};
    case 'pullRequests': {
      const areMerged = linkedPullRequests?.every(it => it.state === 'merged');
      return {icon: areMerged ? 'git-merge' : 'git-pull-request', label};
    }
    case 'parent': {
      const home =
        parent?.repository === repository?.nameWithOwner
          ? ''
          : parent?.repository;
      return {
        icon: 'corner-left-up',
        label: `Part of ${home}#${parent?.number}`,
      };
    }
    default:
      return undefined;
  }
}

/** The last lines of a row. Its first line has the repository and the assignees. */
export function factsOf(
  entry: Entry,
  {fields, omittedLabels}: ViewFields,
  today: Day,
  doneChoices?: DoneChoices,
): EntryFact[] {
  const facts = fields.flatMap<EntryFact>(shown => {
    const value = shownValueOf(entry, shown);
    if (value.isTargetDate && isOverdue(entry, today, doneChoices)) {
      const label = `${shortDay(value.text, today)} · overdue`;
      return {icon: 'calendar', label, tone: 'bad'};
    }
    const tags =
      shown.by === 'label'
        ? value.tags?.filter(
            ({label}) => !omittedLabels.includes(nameKey(label)),
          )
        : value.tags;
    return tags
      ? firstTags(tags, MAX_TAGS)
      : (value.text && factOf(entry, shown, value, today)) || [];
  });
  return isBlocked(entry) ? [...facts, BLOCKED] : facts;
}
