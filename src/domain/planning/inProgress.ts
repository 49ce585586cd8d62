import {isClosed} from '../content';
import type {Entry} from '../project';
import {statusOf} from '../project/fieldValues';
import {plainName} from '../text';
import {progressOf, type Measure} from './figures';

const WAITING =
  /^(to ?do|new|ready|planned|(up )?next|later|on hold|blocked|icebox)$|backlog|triage/;

/** The item itself if it is one, or else those linked to it. */
export function openPullsOf({
  content,
}: Entry): {id: string; number?: number; state: string}[] {
  const pulls =
    content?.kind === 'pull_request' ? [content] : content?.linkedPullRequests;
  return pulls?.filter(pull => !isClosed(pull)) ?? [];
}

/**
 * GitHub doesn't say what a status means. This takes those between the first and
 * the done one, unless named for waiting; and without a status, an open pull request.
 */
export function isInProgress(entry: Entry, measure: Measure): boolean {
  if (progressOf(entry, measure) !== 'unfinished') {
    return false;
  }
  const status = statusOf(entry, measure.statusField);
  if (!status) {
    return openPullsOf(entry).length > 0;
  }
  const options = measure.statusField?.options ?? [];
  const end = measure.doneOption && options.indexOf(measure.doneOption);
  return (
    options.slice(1, end).includes(status) &&
    !WAITING.test(plainName(status.name))
  );
}
