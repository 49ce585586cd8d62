import * as v from 'valibot';
import {cleanTitle} from '../../domain/content/itemText';
import type {NewProperties, UnsavedItem} from '../../domain/content/unsaved';
import type {Outcome} from '../../domain/outcome';
import {propertiesForDraft} from '../../domain/projectItem/placement';
import {groupingsFor} from '../../domain/projectView/arrangement';
import {groupEntries, type Group} from '../../domain/projectView/grouping';
import {
  createItem,
  UNSAVED_ITEM_FORMAT,
  type Created,
  type CreationAnswers,
} from '../content/createItem';
import {questionIn} from '../content/creationStep';
import {usePendingSteps} from '../edit';
import {entriesOf} from '../records/entries';
import {recordsOf} from '../records/recordStore';
import {useAccount, type Account} from '../scope';
import {toastsOf} from '../toastStore';
import {defineUnsent, useUnsentList} from '../unsentKind';

/** Titles that were entered, with their group's values, by `<scope key>/<time>/<group key>`. */
export const quickDrafts = defineUnsent({
  name: 'quickDraft',
  ...UNSAVED_ITEM_FORMAT,
});

/** What stands in the quick add field, by scope key. */
export const quickTitles = defineUnsent({
  name: 'quickTitle',
  schema: v.string(),
});

export interface QuickDraft {
  id: string;
  value: UnsavedItem;
}

export const isMeantFor = ({id}: QuickDraft, group: Group): boolean =>
  id.endsWith(`/${group.key}`);

/** Version 1 kept no values, only the group's key in the id. */
function propertiesByKey(account: Account, draft: QuickDraft) {
  const records = recordsOf(account);
  const project = records.projects.get(draft.value.projectId ?? '');
  if (!project) {
    return undefined;
  }
  const entries = entriesOf(records, [project.id]);
  const group = groupingsFor([project], {
    kind: 'project',
    projectId: project.id,
  })
    .flatMap(grouping => groupEntries(entries, [project], grouping))
    .find(candidate => isMeantFor(draft, candidate));
  return group && propertiesForDraft(group, project);
}

/** Sends a kept draft, and toasts a failure. One that GitHub already made is only finished. */
export async function sendQuickDraft(
  account: Account,
  draft: QuickDraft,
  answers?: CreationAnswers,
): Promise<Outcome<Created>> {
  const {projectId, title, body} = draft.value;
  const properties = draft.value.properties ?? propertiesByKey(account, draft);
  const outcome = await createItem(
    account,
    quickDrafts.at(account, draft.id),
    {projectId, title, body, properties},
    answers,
  );
  if (!outcome.ok && !questionIn(outcome.failure)) {
    toastsOf(account).showFailure(outcome.failure);
  }
  return outcome;
}

let lastStamp = 0;

export function quickAdd(
  account: Account,
  scopeKey: string,
  group: Group,
  {projectId, title}: {projectId: string; title: string},
  fromFilter?: NewProperties,
): Promise<Outcome<Created>> {
  lastStamp = Math.max(Date.now(), lastStamp + 1);
  const id = `${scopeKey}/${lastStamp}/${group.key}`;
  const project = recordsOf(account).projects.get(projectId);
  const value = {
    projectId,
    title: cleanTitle(title),
    body: '',
    properties: project && propertiesForDraft(group, project, fromFilter),
  };
  quickDrafts.at(account, id).keep(value);
  return sendQuickDraft(account, {id, value});
}

/** A scope's drafts that aren't finished, oldest first. */
export function useQuickDrafts(scopeKey: string) {
  const account = useAccount();
  const steps = usePendingSteps();
  return useUnsentList(quickDrafts, `${scopeKey}/`).map(draft => {
    const {key} = quickDrafts.at(account, draft.id);
    return {...draft, isSending: steps.some(({target}) => target.id === key)};
  });
}
