import {activeChoices} from '../../domain/projectView/summary';
import {withCommas} from '../../domain/text';
import type {Triage} from '../../stores/triage/useTriage';

/** What the queue is taken from. */
export function sourceText({
  showsOutside,
  inside: {filter, context},
}: Triage): string {
  const parts = [
    filter.query.trim(),
    ...activeChoices(filter, context.projects).map(({label}) => label),
  ];
  return showsOutside
    ? 'Not in the project'
    : parts.filter(Boolean).join(' · ') || 'All items';
}

export const outsideLabel = ({outside: {issues, hasMore}}: Triage): string =>
  issues.length > 0
    ? `Issues not in the project (${withCommas(issues.length)}${hasMore ? '+' : ''})`
    : 'Issues not in the project';

/** "4 of 20 · is:open no:status" */
export function positionText(triage: Triage): string {
  const {history, queue, savingCount} = triage;
  return [
    queue.length > 0 &&
      `${withCommas(history.length + 1)} of ${withCommas(history.length + queue.length)}`,
    savingCount > 0 ? 'Saving…' : sourceText(triage),
  ]
    .filter(Boolean)
    .join(' · ');
}
