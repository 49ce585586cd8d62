import {STORES} from './phone';
import {delay, finish, pass} from './time';

/** Places where an otherwise good answer has a null and an error. */
const HOLES = [
  'node.items.nodes.1',
  'node.items.nodes.2.content',
  'nodes.0',
  'nodes.0.content',
  'node.issues.nodes.0',
  'write1',
];

const FATES = [
  () => ({fault: 'drop'}),
  () => ({fault: 'drop', afterApplying: true}),
  ({pick, roll}) => ({
    fault: pick(['badGateway', 'internal']),
    afterApplying: roll(2) > 0,
  }),
  ({pick}) => ({fault: {type: 'INTERNAL', at: pick(HOLES)}}),
  // GitHub works on a request for ten seconds at most, also once the connection is gone.
  ({roll}) => ({upMs: roll(9_000), cutMs: 1 + roll(500)}),
  ({roll}) => ({upMs: roll(9_000)}),
  ({roll}) => ({downMs: roll(5_000)}),
  ({roll}) => ({downMs: roll(20_000)}),
  ({pick}) => ({
    fault: pick([
      {retryAfter: 1},
      {retryAfter: 3},
      {retryAfter: 8},
      pick([{retryAfter: 30}, 'secondaryLimit']),
    ]),
  }),
];

export const randomFate = (run, percentSpoiled) => ({
  upMs: 10 + run.roll(200),
  downMs: 10 + run.roll(400),
  ...(run.roll(100) < percentSpoiled && run.pick(FATES)(run)),
});

/** REST answers have no list of errors, and so no holes. */
export const fitFor = ({url}, fate) =>
  url.includes('/repos/') && (fate.fault === 'internal' || fate.fault?.at)
    ? {...fate, fault: 'badGateway'}
    : fate;

export async function killAndReopen(run) {
  const {phone, device, model} = run;
  model.noteKill();
  phone.kill();
  await pass(300 + run.roll(2_000));
  // A renewed pair that wasn't stored yet is gone, and so is one still on its way.
  run.mayBeSignedOut ||= Boolean(run.tokensExpiredAt);
  device.lifecycle.set(true);
  await phone.launch();
}

/** The run waits for each of these to end. */
export const interruptions = {
  killAndReopen,

  async signOut(run) {
    run.mayBeSignedOut = true;
    await finish(run.phone.session().signOut());
    run.model.ledger.cutOff();
    run.model.ledger.forgetUnlisted();
  },
};

export const mishaps = {
  async loseNetwork({phone, roll}) {
    phone.setOnline(false);
    await delay(roll(8_000));
    phone.setOnline(true);
  },

  async leaveForeground({device, roll}) {
    device.lifecycle.set(false);
    await delay(roll(8_000));
    device.lifecycle.set(true);
  },

  async breakStorage({device, model, pick, roll}) {
    const name = pick(STORES);
    const percentFailing = pick([30, 100]);
    device[name].fault = () => {
      const fails = roll(100) < percentFailing;
      if (fails && name === 'keyValueStore') {
        model.storageFailedAt = Date.now();
      }
      return fails;
    };
    await delay(roll(15_000));
    device[name].fault = undefined;
  },

  /** No token expires while the request that renewed it is still under way. */
  expireTokens(run) {
    if (Date.now() - (run.tokensExpiredAt ?? 0) > 45_000) {
      run.tokensExpiredAt = Date.now();
      run.github.expireTokens();
    }
  },

  spendBudget({github, phone, pick, roll}) {
    Object.assign(github.budget(phone.login), {
      remaining: pick([0, 50, 90]),
      resetAt: github.now() + roll(20_000),
    });
  },
};
