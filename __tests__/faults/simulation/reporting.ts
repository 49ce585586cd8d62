import {postUpdate} from '../../../src/stores/statusUpdate/postUpdate';
import {statusUpdates} from '../../../src/stores/statusUpdate/statusUpdates';
import {
  unsavedUpdateEdits,
  unsentUpdates,
} from '../../../src/stores/statusUpdate/unsentUpdates';
import {saveUpdateEdit} from '../../../src/stores/statusUpdate/updateEdits';
import {idIn, saveOrOverwrite, write} from './forms';
import {rewordUpdate} from './teammates';

const BLANK = {status: 'At risk', startDate: '', targetDate: '', body: ''};

const withWord = (text, word) => ({
  ...text,
  body: `${text.body} ${word}`.trim(),
});

export const reportingSenders = {
  statusUpdate: (_, account, key, {text}) =>
    postUpdate(account, idIn(key), text),

  statusUpdateEdit: (run, account, key, kept) =>
    saveOrOverwrite(
      run,
      run.small.statusUpdates.find(({id}) => id === idIn(key)),
      kept,
      {
        save: edit => saveUpdateEdit(account, run.small.id, idIn(key), edit),
        rival: rewordUpdate,
      },
    ),
};

/** On a project's status updates. */
export const reporting = {
  postUpdate(run) {
    const {key, get, keep} = unsentUpdates.at(run.phone.account, run.small.id);
    const kept = get() ?? {text: BLANK};
    return write(run, key, word =>
      keep({...kept, text: withWord(kept.text, word)}),
    );
  },

  editUpdate(run) {
    const {phone, small} = run;
    const shown = run.pick(phone.data(statusUpdates, small.id)?.updates ?? []);
    if (!shown) {
      return undefined;
    }
    const {key, get, keep} = unsavedUpdateEdits.at(phone.account, shown.id);
    const kept = get() ?? {base: shown.text, edited: shown.text};
    const [first] = small.statusUpdates;
    // No person edits a post in the second of its making, and no stamp would show it.
    if (run.roll(2) && run.github.now() - first.createdAt >= 1_000) {
      rewordUpdate(run, first);
    }
    return write(run, key, word =>
      keep({...kept, edited: withWord(kept.edited, word)}),
    );
  },
};
