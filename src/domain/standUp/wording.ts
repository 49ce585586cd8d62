import moment from 'moment';
import {dayOf, daysBetween, shortDay} from '../calendar';
import {WORKFLOW_LOGIN} from '../content';
import {
  escapeMarkdown,
  joinBlocks,
  markdownLink,
  markdownList,
} from '../markdown/writing';
import {capitalized, countOf} from '../text';
import {shortTimeAgo} from '../timeAgo';
import {type Change} from './change';
import {sectionsIn, type Concern, type StandUpPage, type Topic} from './pages';

const clockText = (at: string | number, now: number) =>
  moment(at).format(
    daysBetween(dayOf(at), dayOf(now)) < 7 ? 'ddd H:mm' : 'MMM D, H:mm',
  );

function withActor(time: string, {by}: Change): string {
  const actor = by === WORKFLOW_LOGIN ? 'a workflow' : by;
  return actor ? `${time} by ${actor}` : time;
}

/** "2h ago by ravi" today, and "Fri 17:40 by ravi" before. */
export const whenAndWho = (change: Change, now: number): string =>
  withActor(
    (dayOf(change.at) === dayOf(now) ? shortTimeAgo : clockText)(
      change.at,
      now,
    ),
    change,
  );

const MAX_NAMED_BLOCKERS = 2;

function blockersText(count: number, references: string[]): string {
  const named = references.slice(0, MAX_NAMED_BLOCKERS);
  const rest = count - named.length;
  // With more references than blockers, some were closed since they were read.
  return named.length === 0 || references.length > count
    ? countOf(count, 'issue')
    : `${named.join(', ')}${rest > 0 ? ` and ${rest} more` : ''}`;
}

export function concernText(concern: Concern, now: number): string {
  switch (concern.kind) {
    case 'overdue':
      return `${shortDay(concern.target, dayOf(now))} · overdue`;
    case 'blocked':
      return `Blocked by ${blockersText(concern.count, concern.references)}`;
    case 'review': {
      const {number, since, reviewers} = concern;
      const words = [
        number && `#${number}`,
        'waiting',
        since && moment(since).from(now, true),
        `for ${reviewers.join(', ') || 'review'}`,
      ];
      return capitalized(words.filter(Boolean).join(' '));
    }
  }
}

function lineOf({content, change, concerns}: Topic, now: number): string {
  const facts = concerns.map(concern => concernText(concern, now));
  if (change) {
    const move = change.from ? `${change.from} → ${change.to}` : change.to;
    facts.unshift(`${move}, ${withActor(clockText(change.at, now), change)}`);
  }
  return `${markdownLink(content)} (${facts.map(escapeMarkdown).join('; ')})`;
}

export const standUpMarkdown = (
  title: string,
  pages: readonly StandUpPage[],
  since: number,
  now: number,
): string =>
  joinBlocks([
    `# Stand-up: ${escapeMarkdown(title)}`,
    `Since ${moment(since).format('dddd, MMM D, H:mm [(UTC]Z[)]')}`,
    ...pages.flatMap(page => [
      `## ${escapeMarkdown(page.name)}`,
      ...sectionsIn(page).map(section =>
        markdownList(
          section.title,
          section.data.map(topic => lineOf(topic, now)),
        ),
      ),
    ]),
  ]);
