import {planMove, type ContentMove} from '../../domain/moves/plans';
import type {Position} from '../../domain/moves/slots';
import type {Entry} from '../../domain/project';
import {isChangeApplied} from '../../domain/project/itemChange';
import type {Group} from '../../domain/view/grouping';
import {setListed, setMilestone} from '../detail/contentEdits';
import {changeItem, placeItem} from '../items/itemEdits';
import type {Account} from '../scope';
import {toastsOf} from '../toastStore';

export interface Move {
  group?: Group;
  position?: Position;
}

const moveContent = (account: Account, move: ContentMove) =>
  'assigneeIds' in move
    ? setListed(account, move.content, 'assignees', move.assigneeIds)
    : setMilestone(account, move.content, move.milestoneId);

/** Gives an item a group's value, then a position. Failures are toasted. */
export async function moveEntry(
  account: Account,
  entry: Entry,
  {group, position}: Move,
): Promise<void> {
  const {change, contentMove, refusal} =
    (group && planMove(entry, group)) ?? {};
  if (refusal) {
    toastsOf(account.app).show({message: refusal, tone: 'bad'});
    return;
  }
  const isInGroup = contentMove
    ? (await moveContent(account, contentMove)).ok
    : !change ||
      isChangeApplied(entry.item, change) ||
      (await changeItem(account, change)).ok;
  if (isInGroup && position) {
    await placeItem(account, entry.item, position.afterId);
  }
}
