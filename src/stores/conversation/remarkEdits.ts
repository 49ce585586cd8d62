import {
  sendRemarkRemoval,
  readRemark,
  sendRemarkUpdate,
} from '../../api/github/conversation/remarks';
import {
  readsAlike,
  type Remark,
  type RemarkRef,
} from '../../domain/conversation';
import {toFailure} from '../../domain/failure';
import type {Task} from '../../domain/markdown/nodes';
import {toggleTask} from '../../domain/markdown/tasks';
import {rewriteQueueOf, runEdit} from '../edits/editStore';
import type {Account} from '../scope';
import {dropRemark, showRemark} from './conversation';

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
      rewriteQueueOf(account)(async () => {
        const current = await readRemark(github, remark.id);
        await showRemark(account, contentId, current);
        wanted = rewrite(current.body);
        return wanted === current.body
          ? current
          : sendRemarkUpdate(github, remark, wanted);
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
      sendRemarkRemoval(account.github, remark).then(() => true, trueIfGone),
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
    await rewriteQueueOf(account)(async () =>
      showRemark(
        account,
        contentId,
        await readRemark(account.github, remark.id),
      ),
    ).catch(() => refreshed.delete(remark));
  }
}
