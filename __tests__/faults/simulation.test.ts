import {seedsFrom} from '../support/seeds';
import * as checks from './simulation/checks';
import {
  actUnderFaults,
  beginRun,
  expectEveryScreenRight,
  reopenOffline,
  sendWhatIsLeft,
  settle,
  storyOf,
} from './simulation/run';
import {finish} from './simulation/time';

// FAULT_SEEDS=1-1000 runs a range. FAULT_SEEDS=17 runs one seed and prints its story.
const seeds = seedsFrom(process.env.FAULT_SEEDS ?? '1-30');

async function expectNothingLost(run) {
  checks.expectGitHubAsAsked(run);
  checks.expectSameAsGitHub(run);
  await expectEveryScreenRight(run);

  await reopenOffline(run);
  await expectEveryScreenRight(run);
  checks.expectPreferencesKept(run);

  run.phone.setOnline(true);
  for (const login of new Set([run.phone.login, 'mira', 'ravi'])) {
    if (login !== run.phone.login) {
      await finish(run.phone.session().signOut());
      await run.phone.signIn(login);
    }
    checks.expectOnlyOwnText(run);
    checks.expectPreferencesKept(run);
    await sendWhatIsLeft(run);
    checks.expectNoTextGone(run);
    checks.expectNothingTwice(run);
  }
  checks.expectGitHubAsAsked(run);
  checks.expectNoSurprises(run);
}

test.each(seeds)(
  'after random work under faults, GitHub is as asked, the app equals it, and nothing is lost or doubled (seed %i)',
  async seed => {
    const run = await beginRun(seed);
    try {
      await actUnderFaults(run);
      await settle(run);
      await expectNothingLost(run);
    } finally {
      if (seeds.length === 1) {
        process.stdout.write(`${storyOf(run)}\n`);
      }
    }
  },
);
