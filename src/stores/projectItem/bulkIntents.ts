import {titleOf, type Entry} from '../../domain/project';
import type {Plan} from '../../domain/projectItem/plans';
import {
  propertyRefusal,
  propertySteps,
  type BulkPropertyEdit,
} from '../content/bulkProperties';
import {askedContent, pendingStepsOf, type Step} from '../edit';
import type {BulkIntent, BulkOptions} from '../edit/bulkRun';
import type {Account} from '../scope';
import {itemStep} from './itemEdits';
import {undoingWorkflows} from './workflowUndo';

export const ARCHIVING: BulkOptions = {
  detail: 'Archived',
  undoDetail: 'Restored',
};

/** An entry's share of a bulk run. */
export const entryIntent = (
  entry: Entry,
  steps: Step[],
  refusal?: string,
): BulkIntent => ({
  id: entry.item.id,
  title: titleOf(entry),
  projectTitle: entry.project.title,
  steps,
  refusal,
  afterUndo: undoingWorkflows(entry),
});

export const intentOf = ({entry, change, refusal}: Plan): BulkIntent =>
  entryIntent(entry, change ? [itemStep(change)] : [], refusal);

export function propertyIntent(
  account: Account,
  entry: Entry,
  edit: BulkPropertyEdit,
): BulkIntent {
  if (!entry.content) {
    return entryIntent(entry, [], 'Your account can’t see this item.');
  }
  const content = askedContent(pendingStepsOf(account), entry.content);
  return entryIntent(
    entry,
    propertySteps(content, edit),
    propertyRefusal(content, edit),
  );
}
