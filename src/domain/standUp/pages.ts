import type {Day} from '../calendar';
import type {Content} from '../content';
import {finishedAtOf, progressOf, type Measure} from '../planning/figures';
import {isInProgress, openPullsOf} from '../planning/inProgress';
import {lastUpdateOf, type Entry} from '../project';
import {targetFieldOf} from '../project/fields';
import {dateOf} from '../project/fieldValues';
import {isBlocked, isPastTarget} from '../projectItem/attention';
import {sortedByName} from '../text';
import {changeOf, type Change} from './change';
import {isSince, type Actor, type History, type ReviewWait} from './history';

export const SECTIONS = [
  'Finished',
  'In progress',
  'Moved',
  'Needs attention',
] as const;
export type SectionName = (typeof SECTIONS)[number];

export type Concern =
  | {kind: 'overdue'; target: Day}
  /** `references` may lack some: those that the viewer can't see, or that weren't read. */
  | {kind: 'blocked'; count: number; references: string[]}
  /** `number` is that of a linked pull request. */
  | ({kind: 'review'; number?: number} & ReviewWait);

/** An item that the stand-up mentions. */
export interface Topic {
  entry: Entry;
  content: Content;
  section: SectionName;
  change?: Change;
  concerns: Concern[];
}

export interface StandUpPage {
  /** A login, or "Unassigned". */
  name: string;
  person?: Actor;
  /** The latest change first. */
  topics: Topic[];
}

interface Facts {
  entries: readonly Entry[];
  measure: Measure;
  today: Day;
}

function concernsOf(
  entry: Entry,
  today: Day,
  {waits, blockers}: History,
): Concern[] {
  const {item, content, project} = entry;
  const concerns: Concern[] = [];
  const target =
    isPastTarget(entry, today) &&
    dateOf(item.fieldValues[targetFieldOf(project)?.id ?? '']);
  if (target) {
    concerns.push({kind: 'overdue', target});
  }
  if (isBlocked(entry)) {
    concerns.push({
      kind: 'blocked',
      count: content?.blockedBy ?? 1,
      references: blockers[item.contentId ?? ''] ?? [],
    });
  }
  for (const {id, number, state} of openPullsOf(entry)) {
    const isItself = id === content?.id;
    const isRequired = isItself && content.reviewDecision === 'review_required';
    const wait = waits[id] ?? {reviewers: []};
    if (state === 'open' && (isRequired || wait.reviewers.length > 0)) {
      concerns.push({
        ...wait,
        kind: 'review',
        number: isItself ? undefined : number,
      });
    }
  }
  return concerns;
}

const isGivenUp = (entry: Entry, measure: Measure) =>
  entry.item.archived && progressOf(entry, measure) === 'unfinished';

function topicOf(
  entry: Entry,
  {measure, today}: Facts,
  since: number,
  history: History,
): Topic | undefined {
  const {content} = entry;
  const isUnfinished = progressOf(entry, measure) === 'unfinished';
  if (!content || isGivenUp(entry, measure)) {
    return undefined;
  }
  const change = changeOf(entry, measure, since, history.timelines[content.id]);
  const concerns = isUnfinished ? concernsOf(entry, today, history) : [];
  const within = (section: SectionName) => ({
    entry,
    content,
    section,
    change,
    concerns,
  });
  if (concerns.length > 0) {
    return within('Needs attention');
  }
  if (change && isSince(finishedAtOf(entry, measure), since)) {
    return within('Finished');
  }
  return (
    change && within(isInProgress(entry, measure) ? 'In progress' : 'Moved')
  );
}

/** Pull requests often have no assignee, and are then their author's. */
function ownersOf(
  {id, assignees}: Content,
  {timelines, waits}: History,
): Actor[] {
  const author = timelines[id]?.author ?? waits[id]?.author;
  return assignees.length === 0 && author ? [author] : assignees;
}

const timeOf = ({change}: Topic) => (change ? Date.parse(change.at) : 0);

const topicsOf = (facts: Facts, since: number, history: History): Topic[] =>
  facts.entries
    .flatMap(entry => topicOf(entry, facts, since, history) ?? [])
    .sort((one, other) => timeOf(other) - timeOf(one));

/** Needs no history, so it costs no request. */
export function changeCountOf(
  {entries, measure}: Facts,
  since: number,
): number {
  // Most items are untouched, and their stamps tell so cheaply.
  const from = new Date(since).toISOString();
  return entries.filter(
    entry =>
      (entry.item.amendedAt || lastUpdateOf(entry) >= from) &&
      !isGivenUp(entry, measure) &&
      changeOf(entry, measure, since),
  ).length;
}

/** A page for each person who has something to mention, by login, then the unassigned. */
export function pagesOf(
  facts: Facts,
  since: number,
  history: History,
): StandUpPage[] {
  const pages = new Map<string, StandUpPage>();
  const unassigned: Topic[] = [];
  for (const topic of topicsOf(facts, since, history)) {
    const owners = ownersOf(topic.content, history);
    if (owners.length === 0) {
      unassigned.push(topic);
    }
    for (const person of owners) {
      const page = pages.get(person.login) ?? {
        name: person.login,
        person,
        topics: [],
      };
      pages.set(person.login, page);
      page.topics.push(topic);
    }
  }
  return [
    ...sortedByName(pages.values(), ({name}) => name),
    ...(unassigned.length > 0
      ? [{name: 'Unassigned', topics: unassigned}]
      : []),
  ];
}

/** Those of the sections that have something. */
export const sectionsIn = (
  {topics}: StandUpPage,
  names: readonly SectionName[] = SECTIONS,
) =>
  names
    .map(title => ({
      title,
      data: topics.filter(({section}) => section === title),
    }))
    .filter(({data}) => data.length > 0);
