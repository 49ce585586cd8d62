import type {Entry} from '../../domain/project';
import {isChangeApplied} from '../../domain/projectItem/itemChange';
import {planMove, type ContentMove} from '../../domain/projectItem/plans';
import type {Position} from '../../domain/projectItem/slots';
import type {Group} from '../../domain/projectView/grouping';
import {setListed, setMilestone} from '../content/contentEdits';
import type {Account} from '../scope';
import {toastsOf} from '../toastStore';
import {changeItem, placeItem} from './itemEdits';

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
