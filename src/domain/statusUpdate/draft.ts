import {addDays, dayOf, shortDay, startOfDay, type Day} from '../calendar';
import type {Content} from '../content';
import {union} from '../lists';
import {
  escapeMarkdown,
  joinBlocks,
  markdownLink,
  markdownList,
} from '../markdown/writing';
import {
  finishedAtOf,
  itemCountOf,
  type Measure,
  type Tally,
} from '../planning/figures';
import {isInProgress} from '../planning/inProgress';
import {isUnderWay, type Sprint} from '../planning/sprints';
import type {Entry} from '../project';
import {weightText} from '../project/weight';
import {isBlocked, isPastTarget} from '../projectItem/attention';
import {countOf, withCommas} from '../text';
import {UPDATE_STATUSES, type StatusUpdate, type UpdateText} from '.';

const MAX_LISTED = 15;

export interface DraftSource {
  measure: Measure;
  today: Day;
  total: Tally;
  sprints: readonly Sprint[];
  previous?: StatusUpdate;
  /** With one, Finished lists that sprint's items, whenever they were finished. */
  closedSprint?: Sprint;
}

interface DraftList {
  heading: string;
  entries: Entry[];
}

function riskOf(entry: Entry, today: Day): string {
  if (isBlocked(entry)) {
    return isPastTarget(entry, today) ? 'Blocked and overdue' : 'Blocked';
  }
  return isPastTarget(entry, today) ? 'Overdue' : '';
}

function finishedList({
  total,
  measure,
  today,
  previous,
  closedSprint,
}: DraftSource): DraftList {
  if (closedSprint) {
    return {heading: 'Finished', entries: closedSprint.finished};
  }
  const since = previous
    ? Date.parse(previous.createdAt)
    : startOfDay(addDays(today, -7)).getTime();
  return {
    heading: `Finished since ${shortDay(dayOf(since), today)}`,
    entries: total.finished.filter(
      entry => Date.parse(finishedAtOf(entry, measure) ?? '') >= since,
    ),
  };
}

function listsOf(source: DraftSource): [DraftList, DraftList, DraftList] {
  const {
    total: {unfinished},
    measure,
    today,
  } = source;
  return [
    finishedList(source),
    {
      heading: 'In progress',
      entries: unfinished.filter(
        entry => isInProgress(entry, measure) && !riskOf(entry, today),
      ),
    },
    {
      heading: 'At risk',
      entries: unfinished.filter(entry => riskOf(entry, today)),
    },
  ];
}

const listedIn = ({entries}: DraftList) =>
  entries
    .filter((entry): entry is Required<Entry> => entry.content !== undefined)
    .slice(0, MAX_LISTED);

/** A closed sprint has no "of": its leftovers have moved on, so it would always look complete. */
function summaryOf({
  closedSprint,
  sprints,
  total,
  measure: {weightField},
}: DraftSource): string {
  const sprint = closedSprint ?? sprints.find(isUnderWay);
  const tally = sprint ?? total;
  if (itemCountOf(tally) === 0) {
    return '';
  }
  const items = closedSprint
    ? countOf(tally.finished.length, 'item')
    : `${withCommas(tally.finished.length)} of ${countOf(itemCountOf(tally), 'item')}`;
  const weights = (closedSprint ? [tally.done] : [tally.done, tally.scope])
    .map(it => weightText(it))
    .join(' of ');
  const lead = sprint ? `${sprint.iteration.title}: ` : '';
  const byWeight =
    weightField && tally.scope > 0 ? ` (${weightField.name} ${weights})` : '';
  return escapeMarkdown(`${lead}${items} finished${byWeight}.`);
}

/** The repositories whose items a draft would name. */
export const repositoryIdsIn = (source: DraftSource): string[] =>
  union(
    listsOf(source)
      .flatMap(listedIn)
      .flatMap(({content}) => content.repository?.id ?? []),
  );

/** A project's readers may not see every repository, so only those known to be public give titles. */
export function draftUpdate(
  source: DraftSource,
  publicRepositoryIds: readonly string[],
): UpdateText {
  const lists = listsOf(source);
  const [, , atRisk] = lists;
  const linkTo = (content: Content) =>
    content.repository && !publicRepositoryIds.includes(content.repository.id)
      ? (content.url ?? '')
      : markdownLink(content);

  function blockOf(list: DraftList): string {
    const lines = listedIn(list).map(entry =>
      list === atRisk
        ? `${riskOf(entry, source.today)}: ${linkTo(entry.content)}`
        : linkTo(entry.content),
    );
    const rest = list.entries.length - lines.length;
    return markdownList(
      list.heading,
      rest > 0 ? [...lines, countOf(rest, 'other item')] : lines,
    );
  }

  const {AT_RISK, ON_TRACK} = UPDATE_STATUSES;
  const {status, startDate = '', targetDate = ''} = source.previous?.text ?? {};
  return {
    status: status || (atRisk.entries.length > 0 ? AT_RISK : ON_TRACK).name,
    startDate,
    targetDate,
    body: joinBlocks([summaryOf(source), ...lists.map(blockOf)]),
  };
}
