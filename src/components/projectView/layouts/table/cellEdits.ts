import type {ContentKind} from '../../../../domain/content';
import type {Property} from '../../../../domain/content/detail';
import type {Entry} from '../../../../domain/project';
import {projectFieldOf} from '../../../../domain/projectView/shownFields';
import type {ShownField} from '../../../../domain/projectView/viewConfig';

type Properties = Partial<Record<ShownField['by'], Property>>;

const OF_DRAFTS: Properties = {assignee: 'assignees'};
const OF_PULL_REQUESTS: Properties = {
  ...OF_DRAFTS,
  label: 'labels',
  milestone: 'milestone',
};

const PROPERTIES: Record<ContentKind, Properties> = {
  draft: OF_DRAFTS,
  pull_request: OF_PULL_REQUESTS,
  issue: {...OF_PULL_REQUESTS, type: 'issueType'},
};

/** The property that a built-in column edits, if this kind of item has it. */
export const propertyOf = ({content}: Entry, {by}: ShownField) =>
  content && PROPERTIES[content.kind][by];

export const isEditable = (entry: Entry, shown: ShownField): boolean =>
  Boolean(projectFieldOf(shown, entry.project) ?? propertyOf(entry, shown));
