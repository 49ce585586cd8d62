import type {ContentSnapshot} from '../../api/github/content/detail';
import {addSubIssue, removeSubIssue} from '../../api/github/content/subIssues';
import type {Content, ParentIssue} from '../../domain/content';
import {Failure} from '../../domain/failure';
import {defineStep, nothingToSend, type StepMaker} from '../edit';
import {recordsOf} from '../records/recordStore';
import {loaderOf} from '../resource';
import type {Account} from '../scope';
import {contentDetail} from './contentDetail';
import {planContentEdit, refreshContent} from './planContentEdit';
import {relations} from './relations';

interface ParentEdit {
  content: Content;
  /** Undefined takes the issue from its parent. */
  parent?: ParentIssue;
  /** For Undo: the parent that GitHub must still hold. */
  onlyIf?: {parentId?: string};
}

/** The parents' progress has changed, and so have the relations of all three. */
function refreshFamily(account: Account, id: string, parentIds: string[]) {
  parentIds
    .filter(parentId => recordsOf(account).contents.has(parentId))
    .forEach(parentId =>
      loaderOf(account, contentDetail, parentId).load('changed'),
    );
  [id, ...parentIds]
    .map(memberId => loaderOf(account, relations, memberId))
    .filter(loader => loader.state().data)
    .forEach(loader => loader.load('changed'));
}

export const parentStep: StepMaker<ParentEdit, ContentSnapshot> = defineStep({
  target: ({content}) => ({id: content.id, aspect: 'parent'}),

  expectContent: (content, {parent}) => ({...content, parent}),

  async plan(account, {parent, onlyIf, ...edit}) {
    // Removing names the present parent, and adding to it again is refused.
    const fresh = await refreshContent(account, edit.content);
    const {content} = fresh;
    const former = content.parent;
    const parentIds = [parent, former].flatMap(it => it?.id ?? []);
    const [namedId] = parentIds;
    if (!namedId || former?.id === parent?.id) {
      return nothingToSend(fresh);
    }
    if (onlyIf && onlyIf.parentId !== former?.id) {
      throw new Failure('changedSince');
    }
    return planContentEdit(account, content, {
      send: github =>
        (parent ? addSubIssue : removeSubIssue)(github, namedId, content),
      isApplied: found => found.parent?.id === parent?.id,
      onStored: async () => refreshFamily(account, content.id, parentIds),
      inverse: parentStep({
        content,
        parent: former,
        onlyIf: {parentId: parent?.id},
      }),
    });
  },
});
