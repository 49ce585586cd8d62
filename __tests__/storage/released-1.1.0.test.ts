import {accountKeyOf, createSessionVault} from '../../src/storage/sessionVault';
import {useServiceUse} from '../../src/stores/automation/link';
import {unsavedItems} from '../../src/stores/content/createItem';
import {
  newSubIssues,
  subIssueTitles,
} from '../../src/stores/content/newSubIssues';
import {unsavedEdits} from '../../src/stores/content/unsavedEdits';
import {unsavedCommentEdits} from '../../src/stores/conversation/unsavedCommentEdit';
import {unsentPosts} from '../../src/stores/conversation/unsentPosts';
import {editNotesOf} from '../../src/stores/edit/editNotes';
import {runNotesOf} from '../../src/stores/edit/interruptedRuns';
import {unsentMessages} from '../../src/stores/merge/message';
import {useSeenMentions} from '../../src/stores/myWork/mentions';
import {useCapacityStore} from '../../src/stores/preferences/capacityStore';
import {useDisplay} from '../../src/stores/preferences/displayStore';
import {useDoneChoices} from '../../src/stores/preferences/doneStatusStore';
import {useFollows} from '../../src/stores/preferences/followsStore';
import {useLastLayouts} from '../../src/stores/preferences/layoutsStore';
import {useSavedViews} from '../../src/stores/preferences/savedViewsStore';
import {useLastSettings} from '../../src/stores/preferences/viewSettingsStore';
import {useWeightChoices} from '../../src/stores/preferences/weightsStore';
import {useOpenedTimes} from '../../src/stores/project/openedProjects';
import {projectAttempts} from '../../src/stores/projectSetup/newProject';
import {unsavedProjectEdits} from '../../src/stores/projectSetup/projectSettings';
import {valueBackups} from '../../src/stores/projectSetup/valueBackups';
import {
  quickDrafts,
  quickTitles,
} from '../../src/stores/projectView/quickAddStore';
import {useCommitsRead} from '../../src/stores/review/commitsRead';
import {draftComments} from '../../src/stores/review/draftComments';
import {unsentReplies} from '../../src/stores/review/unsentReplies';
import {
  unsavedUpdateEdits,
  unsentUpdates,
} from '../../src/stores/statusUpdate/unsentUpdates';
import {unsentTextOf} from '../../src/stores/unsentTextStore';
import {launch} from '../support/app';
import {createDevice} from '../support/device';
// What 1.1.0 wrote while its screens were used, and killed in mid-write. Only the tokens are replaced.
import stored from './released/1.1.0.json';

const {sessions, currentKey} = JSON.parse(stored.secureStore);

const UNSENT_KINDS = [
  unsavedItems,
  unsavedEdits,
  quickDrafts,
  quickTitles,
  newSubIssues,
  subIssueTitles,
  unsentPosts.comment,
  unsentPosts.review,
  unsavedCommentEdits,
  draftComments,
  unsentReplies,
  unsentMessages,
  unsentUpdates,
  unsavedUpdateEdits,
  projectAttempts,
  unsavedProjectEdits,
  valueBackups,
];

const PREFERENCES = {
  capacities: useCapacityStore,
  commitsRead: useCommitsRead,
  doneStatuses: useDoneChoices,
  followed: useFollows,
  openedProjects: useOpenedTimes,
  seenMentions: useSeenMentions,
  viewSettings: useLastSettings,
  views: useSavedViews,
  weights: useWeightChoices,
};

const NOTES = {bulkRun: runNotesOf, openEdit: editNotesOf};

/** The released values, by the rest of their keys. */
const storedUnder = folder =>
  Object.fromEntries(
    Object.entries(stored.keyValueStore)
      .filter(([key]) => key.startsWith(`${folder}/`))
      .map(([key, text]) => [
        key.slice(folder.length + 1),
        JSON.parse(text).value,
      ]),
  );

async function updatedPhone() {
  const github = {url: sessions[0].webUrl, clientId: sessions[0].clientId};
  const device = createDevice(github);
  Object.entries(stored.keyValueStore).forEach(entry =>
    device.keyValueStore.values.set(...entry),
  );
  await device.secureStore.write(stored.secureStore);
  device.connectivity.set(false);
  return launch(github, device);
}

async function loaded(store) {
  await store.getState().whenLoaded;
  return store.getState();
}

describe('what 1.1.0 stored opens whole', () => {
  test('a session by device code, and one by token', async () => {
    const {device, account} = await updatedPhone();

    expect(sessions.map(it => it.tokenKind)).toEqual(['oauth', 'personal']);
    expect(await createSessionVault(device).read()).toMatchObject({sessions});
    expect(account.key).toBe(currentKey);
  });

  test('the device’s preferences', async () => {
    const {app} = await updatedPhone();

    expect((await loaded(useDisplay.of(app))).display).toMatchObject({
      grouping: {by: 'repository'},
      density: 'compact',
      showClosed: false,
      boardColumnWidth: 280,
    });
    expect((await loaded(useLastLayouts.of(app))).values).toMatchObject(
      storedUnder('preferences/layouts'),
    );
  });

  test.each(sessions)(
    '$viewer.login’s preferences, notes and unsent text',
    async session => {
      const phone = await updatedPhone();
      await phone.session().switchTo(accountKeyOf(session));
      const {account} = phone;
      const folder = encodeURIComponent(
        `${session.webUrl} ${session.viewer.id}`,
      );

      const names = Object.keys(storedUnder(`accounts/${folder}`)).map(
        key => key.split('/')[0],
      );
      for (const name of new Set(names)) {
        const released = storedUnder(`accounts/${folder}/${name}`);
        const [read, expected] =
          name in NOTES
            ? [await NOTES[name](account).left, Object.values(released)]
            : [(await loaded(PREFERENCES[name].of(account))).values, released];
        expect(read).toMatchObject(expected);
      }

      await unsentTextOf(account).whenLoaded;
      const unsent = UNSENT_KINDS.flatMap(kind =>
        kind.list(account).map(({id, value}) => [`${kind.name}/${id}`, value]),
      );
      expect(Object.fromEntries(unsent)).toMatchObject(
        storedUnder(`unsent/${folder}`),
      );

      expect((await loaded(useServiceUse.of(account))).isInUse).toBe(
        session.viewer.login === 'mira',
      );
    },
  );
});
