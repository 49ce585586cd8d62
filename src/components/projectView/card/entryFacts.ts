import moment from 'moment';
import type {Day} from '../../../domain/calendar';
import {isClosed, type Content} from '../../../domain/content';
import {weakMemoize, memoize} from '../../../domain/memo';
import type {Entry, Project} from '../../../domain/project';
import {iterationFieldOf, targetFieldOf} from '../../../domain/project/fields';
import {choiceIdOf, dateOf} from '../../../domain/project/fieldValues';
import type {FactProps} from '../../common';

const MAX_PULL_REQUESTS = 2;

const plannedFieldsOf = weakMemoize((project: Project) => ({
  target: targetFieldOf(project),
  iteration: iterationFieldOf(project),
}));

const monthAndDay = memoize(day => moment.utc(day).format('MMM D'));

/** "Jan 12", with the year if it isn't this one. */
const shortDay = (day: Day, today: Day): string =>
  day.slice(0, 4) === today.slice(0, 4)
    ? monthAndDay(day)
    : `${monthAndDay(day)}, ${day.slice(0, 4)}`;

function targetFact(
  {item, content, project}: Entry,
  today: Day,
): FactProps | undefined {
  const {target} = plannedFieldsOf(project);
  const day = target && dateOf(item.fieldValues[target.id]);
  if (!day) {
    return undefined;
  }
  const label = shortDay(day, today);
  return day < today && !(content && isClosed(content))
    ? {icon: 'calendar', label: `${label} · overdue`, tone: 'bad'}
    : {icon: 'calendar', label};
}

function iterationFact({item, project}: Entry): FactProps | undefined {
  const field = plannedFieldsOf(project).iteration;
  const iteration = field?.iterations.find(
    ({id}) => id === choiceIdOf(item.fieldValues[field.id]),
  );
  return iteration && {icon: 'repeat', label: iteration.title};
}

function pullRequestFact({
  linkedPullRequests = [],
  linkedPullRequestCount,
}: Content): FactProps | undefined {
  const count = linkedPullRequestCount ?? linkedPullRequests.length;
  if (linkedPullRequests.length === 0) {
    return undefined;
  }
  const areMerged = linkedPullRequests.every(({state}) => state === 'merged');
  return {
    icon: areMerged ? 'git-merge' : 'git-pull-request',
    label:
      count > MAX_PULL_REQUESTS
        ? `${count} pull requests`
        : linkedPullRequests.map(({number}) => `#${number}`).join(', '),
  };
}

/** What a row says about an item's dates and relations. */
export function factsOf(entry: Entry, today: Day): FactProps[] {
  const {content} = entry;
  if (!content) {
    return [];
  }
  const {blockedBy, parent, subIssues} = content;
  const facts: (FactProps | undefined)[] = [
    blockedBy && !isClosed(content)
      ? {icon: 'ban', label: 'Blocked', tone: 'bad'}
      : undefined,
    targetFact(entry, today),
    iterationFact(entry),
    subIssues?.total
      ? {
          icon: 'list-tree',
          label: `${subIssues.completed} of ${subIssues.total}`,
        }
      : undefined,
    pullRequestFact(content),
    parent && {
      icon: 'corner-left-up',
      label: `Part of ${parent.repository === content.repository?.nameWithOwner ? '' : parent.repository}#${parent.number}`,
    },
  ];
  return facts.filter(fact => fact !== undefined);
}
