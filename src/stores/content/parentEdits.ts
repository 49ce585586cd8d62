import type {ContentSnapshot} from '../../api/github/content/detail';
import {addSubIssue, removeSubIssue} from '../../api/github/content/subIssues';
import type {Content, ParentIssue} from '../../domain/content';
import {expectProperty} from '../../domain/edit/expectation';
import {Failure} from '../../domain/failure';
import {union, without} from '../../domain/lists';
import {defineStep, nothingToSend, type StepMaker} from '../edit';
import {recordsOf} from '../records/recordStore';
import {loaderOf} from '../resource';
import type {Account} from '../scope';
import {planContentEdit, refreshContent} from './planContentEdit';
import {relations, rereadParent, storeRelated} from './relations';
import {subIssueMoveStep} from './subIssueMoves';

interface ParentEdit {
  content: Content;
  /** Undefined takes the issue from its parent. */
  parent?: ParentIssue;
  /** The parent that it is taken from. Any other that it has by now stays. */
  leavesOnlyId?: string;
  /** For Undo: the parent that GitHub must still hold. */
  onlyIf?: {parentId?: string};
  /** For Undo: the parent's sub-issues when this was among them. */
  asIn?: string[];
}

/** The parents' progress has changed, and so have the relations of all three. */
async function storeFamily(
  account: Account,
  {id, parent}: Content,
  parentIds: string[],
) {
  for (const parentId of parentIds) {
    await storeRelated(account, parentId, 'subIssues', ids =>
      parentId === parent?.id ? union(ids, [id]) : without(ids, id),
    );
  }
  await storeRelated(account, id, 'parent', () => (parent ? [parent.id] : []));
  parentIds
    .filter(parentId => recordsOf(account).contents.has(parentId))
    .forEach(parentId => rereadParent(account, parentId));
  // The new parent's row may never have been read.
  const own = loaderOf(account, relations, id);
  if (parent && own.state().data) {
    own.load('changed');
  }
}

export const parentStep: StepMaker<ParentEdit, ContentSnapshot> = defineStep({
  // New sub-issues go to the end of their parent's list, in the order asked for.
  target: ({content, parent}) => ({
    id: content.id,
    aspect: 'parent',
    relatedIds: [parent?.id],
  }),

  expected: ({parent}) => expectProperty('parent', parent?.id),

  expectContent: (content, {parent}) => ({...content, parent}),

  async plan(account, {parent, leavesOnlyId, onlyIf, asIn, ...edit}) {
    // Removing names the present parent, and adding to it again is refused.
    const fresh = await refreshContent(account, edit.content);
    const {content} = fresh;
    const former = content.parent;
    const parentIds = [parent, former].flatMap(it => it?.id ?? []);
    const [namedId] = parentIds;
    const hasLeft = leavesOnlyId && leavesOnlyId !== former?.id;
    if (!namedId || hasLeft || former?.id === parent?.id) {
      const staleId = leavesOnlyId ?? namedId;
      return nothingToSend(
        fresh,
        () => staleId && storeFamily(account, content, [staleId]),
      );
    }
    if (onlyIf && onlyIf.parentId !== former?.id) {
      throw new Failure('changedSince');
    }
    const siblingIds =
      former && loaderOf(account, relations, former.id).state().data?.subIssues;
    const planned = planContentEdit(account, content, {
      send: github =>
        (parent ? addSubIssue : removeSubIssue)(github, namedId, content),
      isApplied: found => found.parent?.id === parent?.id,
      onStored: child => storeFamily(account, child.content, parentIds),
      inverse: parentStep({
        content,
        parent: former,
        onlyIf: {parentId: parent?.id},
        asIn: siblingIds?.includes(content.id) ? siblingIds : undefined,
      }),
    });
    const pair = {issueId: namedId, subIssueId: content.id};
    return {
      ...planned,
      followUps: () => (asIn ? [subIssueMoveStep({...pair, to: {asIn}})] : []),
    };
  },
});
