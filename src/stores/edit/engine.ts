import type {GitHubClient} from '../../api/github/transport/client';
import {sleep, throwIfCancelled} from '../../api/sleep';
import {monotonicNow} from '../../domain/clock';
import {Failure, isInconclusive, toFailure} from '../../domain/failure';
import {OFFLINE_HINT} from '../../domain/failureText';
import {outcomeOf, valueOrThrow, type Outcome} from '../../domain/outcome';
import {useDevice} from '../deviceStore';
import type {Account} from '../scope';
import {changePending} from './editStore';
import {editMark, noteEdit, wasEditedAfter} from './laterEdits';
import {noteCutWrite, waitOutCutWrite} from './lateWrites';
import {createTicket} from './queues';
import {lookForWrite} from './sendOnce';
import {
  targetKey,
  type Intent,
  type IntentResult,
  type PlannedStep,
  type Step,
  type StepResult,
} from './step';
import {forgetUnconfirmed, recheck} from './unconfirmed';

/** How long a step stays pending while a lagging list is asked about it. */
const LAG_WAIT_MS = 3_000;
/** The same after a write that timed out, as its read-back may hang just as long. */
const HUNG_WAIT_MS = 3_000;

async function planStep(account: Account, step: Step) {
  const throwIfOffline = () => {
    if (!useDevice.of(account.app).getState().isOnline) {
      throw new Failure('offline', OFFLINE_HINT);
    }
  };
  throwIfCancelled(account.signal);
  throwIfOffline();
  await waitOutCutWrite(account, step.target);
  throwIfOffline();
  return step.kind.plan(account, step.data);
}

/** Sends once. A lost reply is read back, never repeated. */
async function sendStep(
  account: Account,
  github: GitHubClient,
  step: Step,
  planned: PlannedStep<unknown>,
): Promise<Outcome<unknown>> {
  const sent = await outcomeOf(planned.send(github));
  // GitHub has finished with a request that it answered, if only with an error.
  if (!sent.ok && ['unreachable', 'cancelled'].includes(sent.failure.kind)) {
    noteCutWrite(account, step.target);
  }
  if (sent.ok || !isInconclusive(sent.failure)) {
    return sent;
  }
  const looking = lookForWrite(
    account,
    planned.readBack,
    monotonicNow() + (planned.readBackLags ? LAG_WAIT_MS : 0),
  ).catch(() => undefined);
  const value = await (sent.failure.facts.isUnanswered
    ? Promise.race([looking, sleep(HUNG_WAIT_MS)])
    : looking);
  return value === undefined ? sent : {ok: true, value};
}

async function carryOut(
  account: Account,
  github: GitHubClient,
  step: Step,
  plan: Outcome<PlannedStep<unknown>>,
): Promise<StepResult & {followUps?: Step[]}> {
  try {
    const planned = valueOrThrow(plan);
    const sent = await sendStep(account, github, step, planned);
    throwIfCancelled(account.signal);
    if (!sent.ok && isInconclusive(sent.failure)) {
      const {kind, message, facts} = sent.failure;
      return {
        step,
        status: 'unconfirmed',
        failure: new Failure(kind, message, {...facts, isUnconfirmed: true}),
        verdict: recheck(account, step, planned),
      };
    }
    const value = valueOrThrow(sent);
    forgetUnconfirmed(account, step);
    await planned.apply(value);
    const followUps = planned.followUps?.(value);
    const inverse = planned.inverse ?? planned.inverseOf?.(value);
    return {step, status: 'done', value, inverse, followUps};
  } catch (error) {
    const failure = account.signal.aborted
      ? new Failure('cancelled')
      : toFailure(error);
    return {step, status: 'refused', failure};
  }
}

/** Once Undo finds that a value has changed since, its other steps leave that value alone too. */
const isRuledOutBy = (
  {step, failure}: {step: Step; failure: Failure},
  next: Step,
) =>
  failure.kind === 'changedSince' &&
  targetKey(step.target) === targetKey(next.target);

/**
 * Marks intents as pending and gives them their place in their records' queues.
 * Either `run` or `withdraw` must follow.
 */
export function enqueue(account: Account, intents: Intent[]) {
  const ticket = createTicket(account);
  const askedAt = editMark();
  const own = new Set<Step>();
  const jobs = intents.map(intent => ({
    intent,
    // Copies, since a retried intent may be pending twice.
    waiting: intent.steps.map(step => ({...step})),
    result: {
      steps: [],
      isOneRequest: intent.isOneRequest,
      afterUndo: intent.afterUndo,
    } as IntentResult,
  }));
  const turn = admit(jobs.flatMap(({waiting}) => waiting));

  function admit(steps: Step[]) {
    for (const step of steps) {
      own.add(step);
      noteEdit(account, step.target, askedAt);
    }
    changePending(account, pending => [...pending, ...steps]);
    return ticket.join(steps.map(({target}) => target));
  }

  function withdraw() {
    changePending(account, pending => pending.filter(step => !own.has(step)));
    ticket.leave();
  }

  /** Of steps that go together, none is sent if one is refused. */
  async function planNext(job: (typeof jobs)[number]) {
    const count = job.intent.isOneRequest ? job.waiting.length : 1;
    const planned = await Promise.all(
      job.waiting.splice(0, count).map(async step => ({
        ...job,
        step,
        plan: await outcomeOf(planStep(account, step)),
      })),
    );
    const refused = planned.find(({plan}) => !plan.ok);
    return refused ? [refused] : planned;
  }

  /** Plans each intent's next step before any is sent, so that they go out in order, and together. */
  async function advance(github: GitHubClient) {
    const planned = (await Promise.all(jobs.map(planNext))).flat();
    await Promise.all(
      planned.map(async ({intent, waiting, result, step, plan}) => {
        const {followUps = [], ...ended} = await carryOut(
          account,
          github,
          step,
          plan,
        );
        result.steps.push(ended);
        if (ended.status !== 'done') {
          result.failure ??= ended.failure;
          const left = intent.hasIndependentSteps
            ? waiting.filter(next => !isRuledOutBy(ended, next))
            : [];
          waiting.splice(0, waiting.length, ...left);
        } else if (followUps.length > 0) {
          // Their queues were unknown until now, so a later edit hasn't waited for them.
          const stillWanted = followUps.filter(
            ({target}) => !wasEditedAfter(account, target, askedAt),
          );
          await admit(stillWanted);
          waiting.unshift(...stillWanted);
        }
      }),
    );
  }

  async function run(github = account.github): Promise<IntentResult[]> {
    await turn;
    while (jobs.some(({waiting}) => waiting.length > 0)) {
      await advance(github);
    }
    withdraw();
    return jobs.map(({result}) => result);
  }

  return {run, withdraw};
}
