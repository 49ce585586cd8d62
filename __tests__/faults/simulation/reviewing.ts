import {whyOnlyComment} from '../../../src/domain/review/reviewStatus';
import {unsentPost} from '../../../src/stores/conversation/unsentPosts';
import {mergePullRequest} from '../../../src/stores/merge/merging';
import {
  draftComments,
  draftsOn,
  newDraftId,
} from '../../../src/stores/review/draftComments';
import {reviewSummary} from '../../../src/stores/review/review';
import {reviewStatus} from '../../../src/stores/review/reviewStatus';
import {sendReview, summaryOf} from '../../../src/stores/review/sendReview';
import {askFor} from './asking';
import {contentIdIn, write} from './forms';
import {changedLineAfter} from './stage';
import {meanwhile} from './teammates';
import {delay} from './time';
import {writePost} from './writing';

/** A push may come between any two of the requests that follow. */
const pushSoon = (run, pullId) =>
  delay(run.roll(3_000)).then(() =>
    meanwhile(run, run.github.pull(pullId).items[0]?.id, 'theyPush'),
  );

function review(run, account, key) {
  const id = contentIdIn(key);
  const pull = run.phone.records().contents.get(id);
  const seen = run.phone.data(reviewStatus, id);
  const saysAnything =
    unsentPost(account, summaryOf(id)).text || draftsOn(account, id).length;
  if (!pull || !seen || !saysAnything) {
    return undefined;
  }
  const chosen = pull.number % 2 ? 'approved' : 'changes_requested';
  const verdict = whyOnlyComment(seen) ? 'commented' : chosen;
  if (!run.hasSettled) {
    pushSoon(run, id);
  }
  return sendReview(account, pull, {verdict, commit: seen.headCommit, seen});
}

export const reviewingSenders = {
  review,
  lineComment: review,

  /** Only the commit that was on screen may be merged. */
  mergeMessage(run, account, key, message) {
    const id = contentIdIn(key);
    const {headCommit: commit, baseBranch} =
      run.phone.data(reviewSummary, id)?.merge ?? {};
    const request = {
      mode: 'now',
      method: 'squash',
      commit,
      baseBranch,
      message,
    };
    return (
      commit &&
      askFor(run, [[run.model.ledger.cell(id, 'merged'), commit]], () =>
        mergePullRequest(account, id, request),
      )
    );
  },
};

function writeLineComment(run, id, draft) {
  const {key, keep} = draftComments.at(run.phone.account, id);
  return write(run, key, word =>
    keep({...draft, text: `${draft.text} ${word}`.trim()}),
  );
}

/** On a pull request. */
export const reviewing = {
  review: run => writePost(run, 'review'),

  commentOnLine(run) {
    const {account, screen} = run.phone;
    const {id, oids} = screen.content;
    const commit = run.phone.data(reviewStatus, id)?.headCommit;
    const line = changedLineAfter(oids.indexOf(commit));
    const place = {
      commit,
      path: 'flue.ts',
      side: 'right',
      line,
      excerpt: '+hot',
    };
    return (
      commit &&
      writeLineComment(run, newDraftId(account, id), {
        place,
        text: '',
        isAdded: true,
      })
    );
  },

  editLineComment(run) {
    const {account, screen} = run.phone;
    const draft = run.pick(draftsOn(account, screen.content.id));
    return draft
      ? writeLineComment(run, draft.id, draft.value)
      : reviewing.commentOnLine(run);
  },

  /** Seldom, since nothing reopens it. */
  merge(run) {
    const {id} = run.phone.screen.content;
    const key = `mergeMessage/${id}/squash`;
    const {values, keep} = run.phone.unsent();
    if (key in values || run.roll(3)) {
      return undefined;
    }
    pushSoon(run, id);
    return write(run, key, title => keep(key, {title, body: ''}));
  },
};
