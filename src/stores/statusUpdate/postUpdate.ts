import {
  createStatusUpdate,
  fetchNewestUpdates,
} from '../../api/github/statusUpdate/updates';
import type {Outcome} from '../../domain/outcome';
import {
  attemptAfter,
  findPosted,
  isSameUpdate,
  trimUpdate,
  type StatusUpdate,
  type UpdateAttempt,
  type UpdateText,
} from '../../domain/statusUpdate';
import {defineStep, nothingToSend, runStep, type StepMaker} from '../edit';
import {lookForWrite, sendNoted, singleFlight} from '../edit/sendOnce';
import type {Account} from '../scope';
import {showUpdate} from './statusUpdates';
import {
  markArrivedUpdate,
  markUpdatePosted,
  unsentUpdates,
} from './unsentUpdates';
import {saveUpdateEdit} from './updateEdits';

interface Posting {
  projectId: string;
  text: UpdateText;
  earlier?: UpdateAttempt;
}

/** The attempt is on the disk before it leaves, and is looked for before another follows it. */
const postStep: StepMaker<Posting, StatusUpdate> = defineStep({
  target: ({projectId}) => ({id: projectId, aspect: 'statusUpdate'}),

  async plan(account, {projectId, text, earlier}) {
    const slot = unsentUpdates.at(account, projectId);
    const newest = () => fetchNewestUpdates(account.github, projectId);
    const lookFor = async (sent: UpdateAttempt) =>
      findPosted(await newest(), sent);

    async function apply(update: StatusUpdate, isLate = false) {
      await showUpdate(account, projectId, update);
      await (isLate
        ? markArrivedUpdate(account, projectId, [update])
        : markUpdatePosted(account, projectId, update));
    }

    const arrived =
      earlier && (await lookForWrite(account, () => lookFor(earlier)));
    if (arrived) {
      return nothingToSend(arrived, apply);
    }
    const attempt = attemptAfter(
      await newest(),
      trimUpdate(text),
      account.viewer.login,
    );
    return {
      send: github =>
        sendNoted({
          note: () => slot.keep({text, attempt}),
          send: () => createStatusUpdate(github, projectId, attempt.text),
          withdraw: () => slot.keep({text}),
        }),
      readBack: () => lookFor(attempt),
      apply,
    };
  },
});

const startOrJoin = singleFlight<Outcome<StatusUpdate>>();

/** Posts without a toast. If the `earlier` attempt did arrive, that update gets the text instead. */
export const postUpdate = (
  account: Account,
  projectId: string,
  text: UpdateText,
  earlier = unsentUpdates.at(account, projectId).get()?.attempt,
) =>
  startOrJoin(account, projectId, async () => {
    const outcome = await runStep(
      account,
      postStep({projectId, text, earlier}),
      {isQuiet: true},
    );
    const isRetyped = earlier && !isSameUpdate(earlier.text, text);
    return isRetyped && outcome.ok && !isSameUpdate(outcome.value.text, text)
      ? saveUpdateEdit(account, projectId, outcome.value.id, {
          base: earlier.text,
          edited: text,
        })
      : outcome;
  });
