import {useMemo} from 'react';
import * as v from 'valibot';
import type {ContentSnapshot} from '../../api/github/content/detail';
import {createSubIssue} from '../../api/github/content/subIssues';
import {required} from '../../api/github/transport/answer';
import type {Content} from '../../domain/content';
import {cleanTitle} from '../../domain/content/itemText';
import {asParent} from '../../domain/content/relations';
import {Failure} from '../../domain/failure';
import {union} from '../../domain/lists';
import {defineStep, nothingToSend, runStep} from '../edit';
import {lookForWrite, sendNoted, singleFlight} from '../edit/sendOnce';
import {addStep} from '../projectItem/addToProject';
import {defineAccountStore, type Account} from '../scope';
import {defineUnsent, useUnsentList, type UnsentSlot} from '../unsentKind';
import {findNewIssue, lastNumberIn} from './attempts';
import {fetchContent, storeContentSnapshot} from './contentDetail';
import {parentStep} from './parentEdits';
import {rereadParent, storeRelated} from './relations';

const NewSubIssueSchema = v.object({
  title: v.string(),
  /** The project that it joins. */
  projectId: v.optional(v.string()),
  /** Stored before sending. `afterNumber` was the repository's highest then. */
  attempt: v.optional(v.object({afterNumber: v.number()})),
  /** Set once the issue exists, and only lacks its parent or its project. */
  issueId: v.optional(v.string()),
});

type NewSubIssue = v.InferOutput<typeof NewSubIssueSchema>;

/** Titles that were entered and that GitHub doesn't have in full, by `<parent id>/<time>`. */
export const newSubIssues = defineUnsent({
  name: 'subIssue',
  schema: NewSubIssueSchema,
});

/** What stands in the field, by the parent's id. */
export const subIssueTitles = defineUnsent({
  name: 'subIssueTitle',
  schema: v.string(),
});

const keptUnder = (account: Account, parent: Content) =>
  newSubIssues.list(account, `${parent.id}/`);

const newSubIssueStep = defineStep<
  {parent: Content; slot: UnsentSlot<NewSubIssue>},
  ContentSnapshot
>({
  target: ({parent}) => ({id: parent.id, aspect: 'newSubIssue'}),

  async plan(account, {parent, slot}) {
    const kept = slot.get();
    if (!kept) {
      // It was confirmed late, or discarded, while this step waited.
      throw new Failure('cancelled');
    }
    const {title, projectId, issueId, attempt: earlier} = kept;
    const repositoryId = required(parent.repository).id;
    async function find(afterNumber: number) {
      const id = await findNewIssue(account, {
        repositoryId,
        title,
        afterNumber,
      });
      return id === undefined ? id : fetchContent(account, id);
    }
    const finishing = {
      async apply(child: ContentSnapshot) {
        await storeContentSnapshot(account, child);
        if (child.content.parent?.id === parent.id) {
          await storeRelated(account, parent.id, 'subIssues', ids =>
            union(ids, [child.content.id]),
          );
        }
        const latest = slot.get();
        await (latest && finishing.followUps(child).length > 0
          ? slot.keep({...latest, issueId: child.content.id})
          : slot.discard());
        rereadParent(account, parent.id);
      },
      followUps: ({content}: ContentSnapshot) => [
        // GitHub drops parts of a new issue without a word. Linking it then says why.
        ...(content.parent
          ? []
          : [parentStep({content, parent: asParent(parent)})]),
        ...(projectId
          ? [addStep({projectId, contentId: content.id, isNew: true})]
          : []),
      ],
    };

    const found = issueId
      ? await fetchContent(account, issueId)
      : earlier &&
        (await lookForWrite(account, () => find(earlier.afterNumber)));
    if (found) {
      return {...nothingToSend(found), ...finishing};
    }
    const afterNumber =
      earlier?.afterNumber ?? (await lastNumberIn(account, repositoryId));
    return {
      ...finishing,
      send: github =>
        sendNoted({
          note: () => slot.keep({...kept, attempt: {afterNumber}}),
          send: () =>
            createSubIssue(github, {
              parentIssueId: parent.id,
              repositoryId,
              title,
            }),
          withdraw: () => slot.keep(kept),
        }),
      readBack: () => find(afterNumber),
    };
  },
});

async function sendInOrder(account: Account, parent: Content) {
  for (;;) {
    const [next] = keptUnder(account, parent);
    if (!next) {
      return;
    }
    const slot = newSubIssues.at(account, next.id);
    const sent = await runStep(account, newSubIssueStep({parent, slot}));
    if (sent.ok) {
      await slot.discard();
    } else if (slot.get() || sent.failure.kind !== 'cancelled') {
      return;
    }
  }
}

/** By the parent's id. */
const useSending = defineAccountStore<Record<string, boolean>>(
  () => () => ({}),
);
const startOrJoin = singleFlight<void>();

/** Creates the kept titles, oldest first. A failure stops the rest, so that they keep their order. */
export const sendNewSubIssues = (account: Account, parent: Content) =>
  startOrJoin(account, parent.id, () => {
    const {setState} = useSending.of(account);
    setState({[parent.id]: true});
    return sendInOrder(account, parent).finally(() =>
      setState({[parent.id]: false}),
    );
  });

export function addSubIssueTitled(
  account: Account,
  parent: Content,
  title: string,
  projectId?: string,
) {
  // Later than those that wait, even if the clock was set back.
  const lastStamp = Number(
    keptUnder(account, parent).at(-1)?.id.split('/').at(-1) ?? 0,
  );
  const stamp = Math.max(Date.now(), lastStamp + 1);
  newSubIssues
    .at(account, `${parent.id}/${stamp}`)
    .keep({title: cleanTitle(title), projectId});
  return sendNewSubIssues(account, parent);
}

export interface KeptSubIssue {
  id: string;
  title: string;
  status: 'sending' | 'unsent' | 'unconfirmed' | 'unfinished' | 'waiting';
}

/** Oldest first. All others wait for the first. */
export function useNewSubIssues(parentId: string): KeptSubIssue[] {
  const kept = useUnsentList(newSubIssues, `${parentId}/`);
  const isSending = useSending(sending => sending[parentId]);
  return useMemo(
    () =>
      kept.flatMap(({id, value}, index): KeptSubIssue | [] => {
        const {title, attempt, issueId} = value;
        if (issueId) {
          // It has a row among the sub-issues by now.
          return isSending ? [] : {id, title, status: 'unfinished'};
        }
        const stopped = attempt ? 'unconfirmed' : 'unsent';
        const status = isSending ? 'sending' : stopped;
        return {id, title, status: index > 0 ? 'waiting' : status};
      }),
    [kept, isSending],
  );
}
