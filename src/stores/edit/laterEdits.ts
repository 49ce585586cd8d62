import {perScope, type Account} from '../scope';
import {targetKey, type EditTarget} from './step';

let lastMark = 0;

/** A moment in the order of edits. The clock can't tell those of one millisecond apart. */
export const editMark = () => (lastMark += 1);

/** By target, when it was last asked to change. */
const marksOf = perScope((_: Account) => new Map<string, number>());

export function noteEdit(account: Account, target: EditTarget, mark: number) {
  if (!target.isAddition) {
    marksOf(account).set(targetKey(target), mark);
  }
}

/** Whether the person has asked for something since, which a write of the target would overwrite. */
export const wasEditedAfter = (
  account: Account,
  target: EditTarget,
  mark: number,
): boolean => (marksOf(account).get(targetKey(target)) ?? 0) > mark;
