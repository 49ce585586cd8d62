import {addDays, startOfDay, type Day} from '../calendar';
import {isClosed, type Content, type Person} from '../content';
import {weakMemoize, memoize} from '../memo';
import {closedAtOf, lastUpdateOf, type Entry} from '../project';
import {isBlocked, isOverdue} from '../projectItem/attention';
import {sortedByName} from '../text';
import {readDay, readRange, TAKES_DAYS, type Span} from './ranges';
import {
  either,
  qualifierOf,
  type QueryContext,
  type Subject,
  type Test,
} from './subject';
import type {Value} from './tokens';
import {byName, foldedTitle, wholeText} from './words';

/** Whether any of a content's names, such as those of its labels, passes. */
type AnyName = (content: Content, passes: (name: string) => boolean) => boolean;

function named(
  anyName: AnyName,
  resolve: (value: Value, context: QueryContext) => Value = value => value,
): Required<Subject> {
  const having =
    (passes: (name: string) => boolean): Test =>
    ({content}) =>
      content !== undefined && anyName(content, passes);
  function matchingAny(values: Value[], context: QueryContext) {
    const tests = values.map(value => byName(resolve(value, context)));
    return having(memoize(name => tests.some(test => test(name))));
  }
  return {
    takes: 'a name',
    isSet: having(() => true),
    matchingAny,
    matching: (value, context) => matchingAny([value], context),
    offer: weakMemoize((entries: readonly Entry[]) => {
      const names = new Set<string>();
      entries.forEach(
        having(name => {
          names.add(name);
          return false;
        }),
      );
      return sortedByName(names, name => name);
    }),
  };
}

const namedOnce = (nameOf: (content: Content) => string | undefined) =>
  named((content, passes) => {
    const name = nameOf(content);
    return name !== undefined && passes(name);
  });

const hasContent: Test = ({content}) => content !== undefined;

function oneOf(
  isSet: Test,
  tests: Record<string, (entry: Entry, context: QueryContext) => boolean>,
): Subject {
  const words = Object.keys(tests);
  const byKey = new Map(words.map(word => [qualifierOf(word), tests[word]]));
  return {
    takes: `${words.slice(0, -1).join(', ')} or ${words.at(-1)}`,
    isSet,
    matching({text}, context) {
      const test = byKey.get(qualifierOf(text.replace('_', ' ')));
      return test && (entry => test(entry, context));
    },
    offer: () => words,
  };
}

const isMe = (text: string) => text.toLowerCase() === '@me';

const logins = named(
  ({assignees}, passes) => assignees.some(({login}) => passes(login)),
  ({text}, {viewer}) => ({
    text: isMe(text) ? viewer : text.replace(/^@/, ''),
  }),
);

const assignee: Subject = {
  ...logins,
  matchingAny(values, context) {
    const byLogin = logins.matchingAny(values, context);
    const isViewer = ({id}: Person) => id === context.viewerId;
    return values.some(({text}) => isMe(text))
      ? either(byLogin, ({content}) => !!content?.assignees.some(isViewer))
      : byLogin;
  },
  offer: entries => ['@me', ...logins.offer(entries)],
};

/** A range's bounds as timestamps, which compare correctly with or without milliseconds. */
function stampsOf(day: Day | undefined): Span<string> | undefined {
  if (!day) {
    return undefined;
  }
  const lastSecond = new Date(startOfDay(addDays(day, 1)).getTime() - 1);
  const toSeconds = (time: Date) => time.toISOString().slice(0, 19);
  return [toSeconds(startOfDay(day)), `${toSeconds(lastSecond)}Z`];
}

const stamped = (stampOf: (entry: Entry) => string | undefined): Subject => ({
  takes: TAKES_DAYS,
  isSet: entry => stampOf(entry) !== undefined,
  offer: () => ['@today', '>@today-1w', '<@today-30d'],
  matching({text}, {today}) {
    const covers = readRange(text, end => stampsOf(readDay(end, today)));
    return (
      covers &&
      (entry => {
        const stamp = stampOf(entry);
        return stamp !== undefined && covers(stamp);
      })
    );
  },
});

const updated = stamped(lastUpdateOf);

const untouched: Subject = {
  ...updated,
  takes: 'a number of days, such as 5days',
  offer: () => ['7days', '14days', '30days'],
  matching({text}, context) {
    const days = /^(\d+)(?:d|days?)?$/i.exec(text)?.[1];
    return updated.matching({text: `<=@today-${days}`}, context);
  },
};

/** The qualifiers that every project has, in the order in which they're offered. */
export const CONTENT_SUBJECTS = new Map<string, Subject>(
  Object.entries({
    assignee,
    label: named(({labels}, passes) => labels.some(({name}) => passes(name))),
    is: oneOf(hasContent, {
      open: ({content}) => content !== undefined && !isClosed(content),
      closed: ({content}) => content !== undefined && isClosed(content),
      merged: ({content}) => content?.state === 'merged',
      issue: ({item}) => item.type === 'issue',
      pr: ({item}) => item.type === 'pull_request',
      draft: ({item, content}) =>
        item.type === 'draft' || content?.state === 'draft',
      blocked: isBlocked,
      overdue: (entry, {today, doneChoices}) =>
        isOverdue(entry, today, doneChoices),
    }),
    milestone: namedOnce(({milestone}) => milestone?.title),
    repo: namedOnce(({repository}) => repository?.nameWithOwner),
    type: namedOnce(({issueType}) => issueType),
    updated,
    'last-updated': untouched,
    created: stamped(({content}) => content?.createdAt),
    closed: stamped(closedAtOf),
    reason: oneOf(({content}) => content?.stateReason !== undefined, {
      completed: ({content}) => content?.stateReason === 'completed',
      'not planned': ({content}) => content?.stateReason === 'not_planned',
      duplicate: ({content}) => content?.stateReason === 'duplicate',
      reopened: ({content}) => content?.stateReason === 'reopened',
    }),
    'parent-issue': namedOnce(
      ({parent}) => parent && `${parent.repository}#${parent.number}`,
    ),
    title: {
      takes: 'text',
      isSet: hasContent,
      offer: () => [],
      matching(value) {
        const matches = wholeText(value);
        return ({content}) =>
          content !== undefined && matches(foldedTitle(content));
      },
    } satisfies Subject,
  }),
);
