import {dice} from '../../../dev/github/sample/dice';
import {MINUTE, SECOND} from '../../../dev/github/world/time';
import {contentDetail} from '../../../src/stores/content/contentDetail';
import {reportInterruptedEdits} from '../../../src/stores/edit/interruptedEdits';
import {
  browsing,
  listScreens,
  openPull,
  openUpdates,
  preferring,
} from './browsing';
import * as checks from './checks';
import {arranging} from './editing';
import {contentOfKey, retrying, sendUnsent} from './forms';
import {createModel} from './model';
import {reporting, reportingSenders} from './reporting';
import {reviewing, reviewingSenders} from './reviewing';
import {scheduling} from './scheduling';
import {itemScreen} from './screens';
import {selecting} from './selecting';
import {splitting, splittingSenders} from './splitting';
import {addPlans, LONG_BACKLOG, setStage} from './stage';
import {teammates} from './teammates';
import {finish, pass} from './time';
import {contentInView, triaging} from './triaging';
import {
  fitFor,
  interruptions,
  killAndReopen,
  mishaps,
  randomFate,
} from './troubles';
import {creating, discussing, writingSenders} from './writing';

const STEPS = 100;
const PAUSES_MS = [0, 30, 300, 300, 1_000, 1_000, 3_000, 3_000, 20_000];
/** The longest lag or throttling, and then two of the app's own refreshes. */
const SETTLING_MS = 8 * MINUTE;

export async function beginRun(seed) {
  const random = dice(seed);
  const {pick, roll} = random;
  const clockError = pick([0, 0, -MINUTE, MINUTE]);
  const stage = await setStage({
    backlog: pick([3, 3, LONG_BACKLOG]),
    listLag: pick([0, 2, 8, 150]) * SECOND,
    searchLag: pick([0, 5, 60]) * SECOND,
    clock: () => Date.now() + clockError,
  });
  addPlans(stage);
  stage.phone.storageMs = () => (roll(20) ? roll(10) : roll(300));
  return {
    ...stage,
    ...random,
    model: createModel(stage),
    senders: {
      ...writingSenders,
      ...reviewingSenders,
      ...splittingSenders,
      ...reportingSenders,
    },
    opened: new Set(),
    changing: new Map(),
    // Some things happen far more often than others, so that rare pairs meet.
    habits: [
      browsing,
      arranging,
      selecting,
      scheduling,
      triaging,
      creating,
      discussing,
      reviewing,
      teammates,
      {...mishaps, ...interruptions},
    ].map(group => pick(Object.keys(group))),
    // Some runs keep returning to one screen, since its writes take several steps.
    openFavourite: pick([openPull, openPull, openUpdates, ...Array(5)]),
    noteCount: 0,
    failures: [],
    story: [],
  };
}

const tell = ({story}, event) => story.push({at: Date.now(), event});

/** Unlocks the device or signs in, as often as it takes. */
async function getIn(run) {
  const {phone, network} = run;
  while (!phone.account) {
    await pass(2 * SECOND);
    if (phone.session().status !== 'signedOut') {
      await finish(phone.session().restore());
    } else if (run.mayBeSignedOut || network.hasLostRenewal) {
      const login = run.pick(['mira', 'mira', 'ravi']);
      tell(run, `sign in as ${login}`);
      await phone.signIn(login).then(
        () => {
          run.mayBeSignedOut = false;
          run.tokensExpiredAt = undefined;
          network.hasLostRenewal = false;
        },
        failure => run.failures.push(failure),
      );
    } else {
      throw new Error('Signed out without cause');
    }
  }
  await finish(phone.whenLoaded());
  reportInterruptedEdits(phone.account);
  if (!phone.screen) {
    browsing.openProject(run);
  }
}

/** What can happen next. A group that is named twice is twice as likely. */
function possibilities(run) {
  const {phone} = run;
  const {content, updatesOf} = phone.screen;
  const kind =
    content &&
    phone.data(contentDetail, content.id) &&
    contentInView(run)?.kind;
  return [
    browsing,
    content ? {goBack: browsing.goBack} : {openItem: browsing.openItem},
    ...(Object.keys(phone.unsent().values).length > 0 ? [retrying] : []),
    ...[teammates, teammates, mishaps],
    run.pick([preferring, preferring, {killAndReopen}, interruptions]),
    ...(run.habits.includes('killAndReopen') ? [{killAndReopen}] : []),
    ...(phone.entries().length > 0
      ? [
          arranging,
          arranging,
          arranging,
          arranging,
          selecting,
          selecting,
          scheduling,
          creating,
          creating,
        ]
      : []),
    ...(kind ? [triaging, triaging, discussing, discussing, discussing] : []),
    ...(kind === 'pull_request' ? Array(8).fill(reviewing) : []),
    ...(kind === 'issue' ? Array(3).fill(splitting) : []),
    ...(updatesOf ? Array(8).fill(reporting) : []),
    ...(run.openFavourite && kind !== 'pull_request' && !updatesOf
      ? Array(5).fill({openFavourite: run.openFavourite})
      : []),
  ];
}

async function step(run) {
  const {model, phone, pick} = run;
  const group = pick(possibilities(run));
  const habit = run.habits.find(one => one in group);
  const name = (run.roll(2) && habit) || pick(Object.keys(group));
  const act = group[name];
  tell(run, `${name} on ${phone.screen.name}`);
  if (name in interruptions) {
    await act(run);
  } else {
    const action = {
      isEdit: [arranging, selecting, scheduling, creating].includes(group),
    };
    model.underWay.add(action);
    action.done = Promise.resolve(act(run)).then(outcome => {
      model.underWay.delete(action);
      run.failures.push(...[outcome].flat().flatMap(it => it?.failure ?? []));
    });
  }
  await pass(run.roll(pick(PAUSES_MS)));
  await getIn(run);
  checks.expectNothingTwice(run);
  checks.expectGitHubAsAsked(run);
  checks.expectEditsToStand(run);
  checks.expectOnlyOwnText(run);
}

export async function actUnderFaults(run) {
  const percentSpoiled = run.pick([5, 15, 35]);
  run.network.fateOf = request =>
    fitFor(request, randomFate(run, percentSpoiled));
  await getIn(run);
  for (let count = 0; count < STEPS; count += 1) {
    await step(run);
  }
}

/** The faults end, and the person touches nothing. */
export async function settle(run) {
  tell(run, 'the faults end');
  run.hasSettled = true;
  run.network.fateOf = () => randomFate(run, 0);
  await finish(Promise.all([...run.model.underWay].map(({done}) => done)));
  do {
    await getIn(run);
    await pass(SETTLING_MS);
  } while (!run.phone.account);
}

/** Opens each screen in turn, without pulling to refresh. */
export async function expectEveryScreenRight(run) {
  const items = [...run.opened].map(itemScreen);
  for (const screen of [...listScreens(run), ...items]) {
    tell(run, `look at ${screen.name}`);
    run.phone.show(screen);
    await pass(10 * SECOND);
    checks.expectSameAsGitHub(run);
  }
}

export async function reopenOffline(run) {
  tell(run, 'reopen offline');
  run.phone.setOnline(false);
  await killAndReopen(run);
  await getIn(run);
}

export async function sendWhatIsLeft(run) {
  const {phone} = run;
  for (const key of Object.keys(phone.unsent().values)) {
    tell(run, `send ${key}`);
    const content = contentOfKey(run, key);
    if (content) {
      phone.show(itemScreen(content));
      await pass(5 * SECOND);
      checks.expectEditInReach(run, key);
    }
    if (key in phone.unsent().values) {
      await finish(sendUnsent(run, key));
    }
  }
}

/** What the person did and what GitHub received, in order. */
export function storyOf({story, github}) {
  const requests = github.requests.map(request => ({
    at: request.startedAt,
    event: `    ${request.operation} ${request.status} ${JSON.stringify(
      request.fault ?? '',
    )} ${JSON.stringify(request.variables).slice(0, 300)}`,
  }));
  const {listLag, searchLag} = github.settings;
  return [
    `Lists lag by ${listLag} ms and search by ${searchLag} ms.`,
    ...[...story, ...requests]
      .sort((one, other) => one.at - other.at)
      .map(
        ({at, event}) => `${new Date(at).toISOString().slice(14, 23)} ${event}`,
      ),
  ].join('\n');
}
