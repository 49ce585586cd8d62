import {dayOf} from '../../../domain/calendar';
import type {Content} from '../../../domain/content';
import {
  lastUpdateOf,
  type Entry,
  type OptionColor,
} from '../../../domain/project';
import {chosenOptions, valueText} from '../../../domain/project/fieldValues';
import {targetIdOf} from '../../../domain/projectItem/attention';
import {CONTENT_TITLES} from '../../../domain/projectView/grouping';
import {projectFieldOf} from '../../../domain/projectView/shownFields';
import type {ShownField} from '../../../domain/projectView/viewConfig';

/** A label, or a select's option. */
export interface Tag {
  label: string;
  color?: string;
  optionColor?: OptionColor;
  isRigid?: boolean;
}

/** What an item holds in one field, for a row, a card or a cell. */
export interface ShownValue {
  /** Empty where it holds nothing. */
  text: string;
  tags?: Tag[];
  isTargetDate?: boolean;
}

const MAX_PULL_REQUESTS = 2;
const NO_VALUE: ShownValue = {text: ''};

const tagged = (tags: Tag[]): ShownValue => ({
  text: tags.map(({label}) => label).join(', '),
  tags,
});

function pullRequestsText({
  linkedPullRequests = [],
  linkedPullRequestCount,
}: Content): string {
  const count = linkedPullRequestCount ?? linkedPullRequests.length;
  return count > MAX_PULL_REQUESTS && linkedPullRequests.length > 0
    ? `${count} pull requests`
    : linkedPullRequests.map(({number}) => `#${number}`).join(', ');
}

function fieldValueOf(entry: Entry, shown: ShownField): ShownValue {
  const {item, project} = entry;
  const field = projectFieldOf(shown, project);
  const value = field && item.fieldValues[field.id];
  if (!field || !value) {
    return NO_VALUE;
  }
  if (value.type === 'single_select' || value.type === 'multi_select') {
    return tagged(
      chosenOptions(field, value).map(({name, color}) => ({
        label: name,
        optionColor: color,
      })),
    );
  }
  return {
    text: valueText(field, value),
    isTargetDate: field.id === targetIdOf(project),
  };
}

export function shownValueOf(entry: Entry, shown: ShownField): ShownValue {
  const {content} = entry;
  if (shown.by === 'field') {
    return fieldValueOf(entry, shown);
  }
  if (shown.by === 'updated') {
    return {text: dayOf(lastUpdateOf(entry))};
  }
  if (!content) {
    return NO_VALUE;
  }
  switch (shown.by) {
    case 'label':
      return tagged(
        content.labels.map(({name, color}) => ({
          label: name,
          color: `#${color}`,
        })),
      );
    case 'subIssues': {
      const {completed, total} = content.subIssues ?? {};
      return total ? {text: `${completed} of ${total}`} : NO_VALUE;
    }
    case 'pullRequests':
      return {text: pullRequestsText(content)};
    default:
      return {text: CONTENT_TITLES[shown.by](content) ?? ''};
  }
}
