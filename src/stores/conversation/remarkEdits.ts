import pLimit from 'p-limit';
import {deleteRemark, readRemark, updateRemark} from '../../api/github/remarks';
import {
  readsAlike,
  type Remark,
  type RemarkRef,
} from '../../domain/conversation';
import {toFailure} from '../../domain/failure';
import {toggleTask, type Task} from '../../domain/markdown/tasks';
import {runEdit} from '../editStore';
import {perScope, type Account} from '../scope';
import {dropRemark, showRemark} from './conversation';

/** Two quick ticks must not both start from the same body. */
const inTurnFor = perScope((_: Account) => pLimit(1));

/** Replaces a remark's body with one worked out from what GitHub has right now. */
export function rewriteRemark(
  account: Account,
  contentId: string,
  remark: RemarkRef,
  {rewrite, isQuiet}: {rewrite(current: string): string; isQuiet?: boolean},
) {
  const {github} = account;
  let wanted: string | undefined;
  return runEdit(account, {
    targets: [{id: remark.id, aspect: 'body'}],
    isQuiet,
    send: () =>
      inTurnFor(account)(async () => {
        const current = await readRemark(github, remark.id);
        await showRemark(account, contentId, current);
        wanted = rewrite(current.body);
        return wanted === current.body
          ? current
          : updateRemark(github, remark, wanted);
      }),
    async readBack() {
      const current = await readRemark(github, remark.id);
      return wanted && readsAlike(current.body, wanted) ? current : undefined;
    },
    apply: updated => showRemark(account, contentId, updated),
  });
}

export const toggleRemarkTask = (
  account: Account,
  contentId: string,
  remark: RemarkRef,
  task: Task,
) =>
  rewriteRemark(account, contentId, remark, {
    rewrite: body => toggleTask(body, task),
  });

function trueIfGone(error: unknown): true {
  if (toFailure(error).kind !== 'notFound') {
    throw error;
  }
  return true;
}

export const removeRemark = (
  account: Account,
  contentId: string,
  remark: RemarkRef,
) =>
  runEdit(account, {
    targets: [{id: remark.id, aspect: 'removal'}],
    send: () =>
      deleteRemark(account.github, remark).then(() => true, trueIfGone),
    readBack: () =>
      readRemark(account.github, remark.id).then(() => undefined, trueIfGone),
    apply: () => dropRemark(account, contentId, remark.id),
  });

const refreshed = new WeakSet<Remark>();

/** Gets newly signed image addresses, with one request however many images ask. */
export async function refreshRemark(
  account: Account,
  contentId: string,
  remark: Remark,
) {
  if (!refreshed.has(remark)) {
    refreshed.add(remark);
    await inTurnFor(account)(async () =>
      showRemark(
        account,
        contentId,
        await readRemark(account.github, remark.id),
      ),
    ).catch(() => refreshed.delete(remark));
  }
}
