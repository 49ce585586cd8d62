import {fetchContentSnapshot} from '../../api/github/content/detail';
import {fetchItemsById} from '../../api/github/projectItem/items';
import {fetchMemberships} from '../../api/github/projectItem/memberships';
import {sleep} from '../../api/sleep';
import {monotonicNow} from '../../domain/clock';
import {valuesOf} from '../../domain/edit/expectation';
import {isNoAccess} from '../../domain/failure';
import {lastOfEach} from '../../domain/lists';
import {outcomeOf} from '../../domain/outcome';
import {isSameValue} from '../../domain/project/fieldValues';
import {discardEditIfSaved} from '../content/textEdits';
import {discardCommentEditIfSaved} from '../conversation/commentEdits';
import {useDevice} from '../deviceStore';
import {discardProjectEditIfSaved} from '../projectSetup/projectSettings';
import {perScope, type Account} from '../scope';
import {discardUpdateEditIfSaved} from '../statusUpdate/updateEdits';
import {toastsOf} from '../toastStore';
import {unsentTextOf} from '../unsentTextStore';
import {editNotesOf, type EditNote} from './editNotes';
import {wasEditedAfter} from './laterEdits';
import {noteCutWrite} from './lateWrites';
import {targetKey} from './step';
import {showVerdict, waitForRecheck} from './unconfirmed';

/** Leaves time to read each toast, since only three show at once. */
const BETWEEN_VERDICTS_MS = 3_000;

/** A note holds no text, but an editor's kept copy can show that it arrived. */
async function discardKeptTextIfSaved(account: Account, id: string) {
  await unsentTextOf(account).whenLoaded;
  return (
    (await discardEditIfSaved(account, id)) ||
    (await discardCommentEditIfSaved(account, id)) ||
    (await discardUpdateEditIfSaved(account, id)) ||
    discardProjectEditIfSaved(account, id)
  );
}

/** Undefined if that can't be told. */
async function isOnGitHub(
  account: Account,
  {target: {id}, expected}: EditNote,
): Promise<boolean | undefined> {
  const {github} = account;
  switch (expected?.of) {
    case undefined:
      return undefined;
    case 'unverifiable':
      return (await discardKeptTextIfSaved(account, id)) || undefined;
    case 'field': {
      const {items} = await fetchItemsById(github, expected.projectId, [id]);
      const values = items[0]?.fieldValues;
      return values && isSameValue(values[expected.fieldId], expected.value);
    }
    case 'issueField': {
      const {issueValues} = await fetchMemberships(github, expected.issueId);
      const held = issueValues.find(({field}) => field.id === expected.fieldId);
      return isSameValue(held?.value, expected.value);
    }
    case 'membership': {
      const found = await fetchItemsById(github, expected.projectId, [id]);
      return expected.value === 'removed'
        ? found.goneIds.length > 0
        : found.items[0]?.archived === (expected.value === 'archived');
    }
    case 'property': {
      const {content} = await fetchContentSnapshot(github, id);
      const held = valuesOf(content, expected.name);
      return expected.values.every(
        value => held.includes(value) === !expected.areAbsent,
      );
    }
  }
}

/** Asks until GitHub answers while the person is there to be told. */
async function verdictOf(account: Account, note: EditNote) {
  const {github, app, signal} = account;
  const device = useDevice.of(app);
  for (let tries = 0; ; tries += 1) {
    await sleep(Math.max(0, github.inDoubtUntil() - monotonicNow()), signal);
    const found =
      device.getState().isOnline &&
      (await outcomeOf(isOnGitHub(account, note)));
    if (found && device.getState().isForeground) {
      if (found.ok) {
        return found.value;
      }
      if (isNoAccess(found.failure)) {
        return undefined;
      }
    }
    await waitForRecheck(account, tries);
  }
}

function announce(account: Account, note: EditNote, isSaved?: boolean) {
  const {title, expected, wasReported} = note;
  const change =
    expected && 'name' in expected ? `change of ${expected.name}` : 'change';
  if (!isSaved) {
    toastsOf(account).show({
      // It may also have arrived, and been overwritten since.
      message:
        isSaved === false
          ? `GitHub doesn’t have your last ${change}`
          : `GitHub never confirmed your last ${change}`,
      detail: title,
      tone: 'bad',
    });
  } else if (wasReported) {
    showVerdict(account, true, title);
  }
}

async function report(account: Account) {
  const notes = editNotesOf(account);
  const left = await notes.left;
  left.forEach(({target}) => noteCutWrite(account, target));
  const keyOf = ({target}: EditNote) => targetKey(target);
  for (const last of lastOfEach(left, keyOf)) {
    const isSaved = await verdictOf(account, last);
    if (!wasEditedAfter(account, last.target, 0)) {
      announce(account, last, isSaved);
    }
    left
      .filter(note => keyOf(note) === keyOf(last))
      .forEach(note => notes.note(note, undefined));
    await sleep(BETWEEN_VERDICTS_MS, account.signal);
  }
}

/** Tells the person what became of the edits that had no verdict when the app last closed. It runs once. */
export const reportInterruptedEdits = perScope((account: Account) =>
  outcomeOf(report(account)),
);
