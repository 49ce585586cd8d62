import type {ContentSnapshot} from '../../api/github/content/detail';
import {isClosed, type Content} from '../../domain/content';
import {BUCKETS, canBelong} from '../../domain/myWork';
import type {Account} from '../scope';
import {correctMyWork} from './myWork';

export const correctAssigned = (account: Account, issue: Content) =>
  correctMyWork(account, {
    bucket: 'assigned',
    contentId: issue.id,
    belongs: canBelong('assigned', issue, account.viewer.id),
  });

export const dropFromMyWork = (account: Account, contentId: string) =>
  Promise.all(
    BUCKETS.map(bucket =>
      correctMyWork(account, {bucket, contentId, belongs: false}),
    ),
  );

/** Puts edited content into My Work, or takes it out, ahead of GitHub's search. */
export async function placeInMyWork(
  account: Account,
  {content, detail}: ContentSnapshot,
): Promise<void> {
  const change = {contentId: content.id, belongs: !isClosed(content)};
  if (content.kind === 'issue') {
    await correctAssigned(account, content);
  } else if (content.kind === 'pull_request') {
    if (detail.author?.login === account.viewer.login) {
      await correctMyWork(account, {...change, bucket: 'authored_pr'});
    } else if (isClosed(content)) {
      await correctMyWork(account, {...change, bucket: 'review_requested'});
    }
  }
}
