import {readConversation} from '../../api/github/conversation/conversation';
import {
  withRemark,
  type Conversation,
  type Remark,
} from '../../domain/conversation';
import {defineResource, loaderOf} from '../resource';
import type {Account} from '../scope';
import {settleArrivedPosts} from './unsentPosts';

/** By the id of an issue or pull request. */
export const conversation = defineResource<string, Conversation>({
  name: 'conversation',

  async fetch(id, {account, github, previous, publish}) {
    const whole = await readConversation(github, id, soFar => {
      // What is already on screen must not shrink to its first page.
      if (soFar.remarks.length > (previous?.remarks.length ?? 0)) {
        publish(soFar);
      }
    });
    await settleArrivedPosts(account, id, whole.remarks);
    return whole;
  },
});

const changeRemarks = (
  account: Account,
  contentId: string,
  change: (remarks: Remark[]) => Remark[],
) =>
  loaderOf(account, conversation, contentId).update(data => ({
    ...data,
    remarks: change(data.remarks),
  }));

export const showRemark = (
  account: Account,
  contentId: string,
  remark: Remark,
) => changeRemarks(account, contentId, remarks => withRemark(remarks, remark));

export const dropRemark = (
  account: Account,
  contentId: string,
  remarkId: string,
) =>
  changeRemarks(account, contentId, remarks =>
    remarks.filter(({id}) => id !== remarkId),
  );
