import {hunksOf} from '../../src/domain/review/hunks';
import {placeOf, rangeBetween} from '../../src/domain/review/place';
import {changes} from '../../src/stores/review/changes';
import {
  draftComments,
  draftsOn,
  newDraftId,
} from '../../src/stores/review/draftComments';
import {reviewStatus} from '../../src/stores/review/reviewStatus';
import {sendReview} from '../../src/stores/review/sendReview';
import {pullThread} from '../conversation/fixtures';

export const WICK = {
  path: 'wick.ts',
  patch: '@@ -1,3 +1,3 @@\n lamp\n-long\n+short\n oil',
};
export const WICK_MOVED_DOWN = {
  path: 'wick.ts',
  patch: '@@ -1,3 +1,4 @@\n+glass\n lamp\n-long\n+short\n oil',
};

function reviewOn(thread) {
  const {phone, account, github, issuable: pull} = thread;
  const load = async resource =>
    (await phone.loader(resource, pull.id).load('pull')).data;
  return {
    ...thread,
    pull,
    status: () => load(reviewStatus),
    drafts: () => draftsOn(account, pull.id),

    /** Comments on the line of the newest diff that has this text. */
    async comment(lineText, text) {
      const {
        commit,
        files: [file],
      } = await load(changes);
      const line = hunksOf(file)[0].lines.find(one => one.text === lineText);
      const slot = draftComments.at(account, newDraftId(account, pull.id));
      await slot.keep({
        place: placeOf(rangeBetween(file, line), commit),
        text,
        isAdded: true,
      });
      return slot;
    },

    send: async (verdict, seen) =>
      sendReview(account, thread.content(), {
        verdict,
        commit: seen?.headCommit ?? pull.headRefOid,
        seen: seen ?? (await load(reviewStatus)),
      }),

    /** Each review on GitHub: its state, then its comments. */
    reviews: () =>
      github
        .reviews(pull)
        .map(({state, comments}) => [state, ...comments.map(({body}) => body)]),
    relaunch: async options => reviewOn(await thread.relaunch(options)),
  };
}

export async function startReview(seed) {
  const thread = await pullThread({files: [WICK], ...seed});
  await thread.open();
  return reviewOn(thread);
}

/** Applies the next such mutation, then loses its reply and every later one. */
export function cutOffAfter(github, mutation) {
  const before = github.requestsFor(mutation).length;
  github.fail(mutation, 'drop', {afterApplying: true});
  github.fail(() => github.requestsFor(mutation).length > before, 'drop', {
    times: Infinity,
  });
}
