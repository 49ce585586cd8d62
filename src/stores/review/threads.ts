import {
  addReply,
  fetchThread,
  setResolution,
  type Resolution,
} from '../../api/github/conversation/threads';
import {
  readsAlike,
  trimBody,
  withQuote,
  type Comment,
} from '../../domain/conversation';
import type {Thread} from '../../domain/conversation/threads';
import {Failure} from '../../domain/failure';
import {union} from '../../domain/lists';
import type {Outcome} from '../../domain/outcome';
import {conversation, showComment} from '../conversation/conversation';
import {defineStep, nothingToSend, runStep} from '../edit';
import {lookForWrite, sendNoted, singleFlight} from '../edit/sendOnce';
import {loaderOf} from '../resource';
import {defineAccountStore, type Account} from '../scope';
import {
  changeReply,
  findReply,
  markReplied,
  unsentReply,
} from './unsentReplies';

interface ThreadRef {
  pullRequestId: string;
  threadId: string;
}

const changeThread = (
  account: Account,
  {pullRequestId, threadId}: ThreadRef,
  changesTo: (thread: Thread) => Partial<Thread>,
) =>
  loaderOf(account, conversation, pullRequestId).updatePart(
    'threads',
    threads =>
      threads.map(thread =>
        thread.id === threadId ? {...thread, ...changesTo(thread)} : thread,
      ),
  );

const resolutionStep = defineStep<
  ThreadRef & {isResolved: boolean},
  Resolution
>({
  target: ({threadId}) => ({id: threadId, aspect: 'resolution'}),
  plan: (account, wanted) => ({
    send: github => setResolution(github, wanted.threadId, wanted.isResolved),
    async readBack() {
      const {thread} = await fetchThread(account.github, wanted.threadId);
      return thread.isResolved === wanted.isResolved ? thread : undefined;
    },
    apply: ({isResolved, canResolve}) =>
      changeThread(account, wanted, () => ({isResolved, canResolve})),
  }),
});

export const setResolved = (
  account: Account,
  ref: ThreadRef,
  isResolved: boolean,
) => runStep(account, resolutionStep({...ref, isResolved}));

/** The attempt is on the disk before it leaves, and is looked for before anything follows it. */
const replyStep = defineStep<ThreadRef & {body: string}, Comment>({
  target: ({threadId}) => ({id: threadId, aspect: 'reply'}),

  async plan(account, {body, ...ref}) {
    const {pullRequestId, threadId} = ref;
    const readComments = async () =>
      (await fetchThread(account.github, threadId)).comments;

    async function apply(reply: Comment) {
      await showComment(account, pullRequestId, reply);
      await changeThread(account, ref, ({commentIds}) => ({
        commentIds: union(commentIds, [reply.id]),
      }));
      await markReplied(account, threadId, reply);
    }

    const earlier = unsentReply(account, threadId).attempt;
    const arrived =
      earlier &&
      (await lookForWrite(account, async () =>
        findReply(await readComments(), earlier),
      ));
    if (arrived && !readsAlike(earlier.body, body)) {
      await apply(arrived);
      throw new Failure(
        'rejected',
        'Your earlier reply did reach GitHub. Send this one again to add it as well.',
      );
    }
    if (arrived) {
      return nothingToSend(arrived, apply);
    }

    const attempt = {
      body,
      earlierIds: (await readComments()).map(({id}) => id),
    };
    return {
      send: github =>
        sendNoted({
          note: () => changeReply(account, threadId, {attempt}),
          send: () => addReply(github, threadId, body),
          withdraw: () => changeReply(account, threadId, {attempt: undefined}),
        }),
      readBack: async () => findReply(await readComments(), attempt),
      apply,
    };
  },
});

const startOrJoin = singleFlight<Outcome<Comment>>();

/** Sends the unsent reply, without a toast. */
export function sendReply(account: Account, ref: ThreadRef) {
  const body = trimBody(unsentReply(account, ref.threadId).text);
  return startOrJoin(account, ref.threadId, () =>
    runStep(account, replyStep({...ref, body}), {isQuiet: true}),
  );
}

/** The thread whose reply is being written. */
export const useOpenReply = defineAccountStore<{threadId?: string}>(
  () => () => ({}),
);

export const openReply = (account: Account, threadId?: string) =>
  useOpenReply.of(account).setState({threadId});

/** Opens a reply in a line comment's thread, quoting it. */
export function quoteInThread(
  account: Account,
  pullRequestId: string,
  {id, body}: Comment,
): void {
  const {data} = loaderOf(account, conversation, pullRequestId).state();
  const thread = data?.threads.find(({commentIds}) => commentIds.includes(id));
  if (thread) {
    const text = withQuote(unsentReply(account, thread.id).text, body);
    changeReply(account, thread.id, {text});
    openReply(account, thread.id);
  }
}
