import pLimit from 'p-limit';
import {
  pauseBetweenWrites,
  WRITES_A_REQUEST,
} from '../../api/github/transport/batch';
import type {FailureKind} from '../../domain/failure';
import {failureLine} from '../../domain/failureText';
import {chunksOf} from '../../domain/lists';
import type {Outcome} from '../../domain/outcome';
import {planArchiving, type Plan} from '../../domain/projectItem/plans';
import {changeItems} from '../projectItem/itemEdits';
import {createRuns, defineAccountStore} from '../scope';
import {toastsOf} from '../toastStore';

/** After one of these, every later request would fail the same way. */
const LASTING: FailureKind[] = [
  'offline',
  'rateLimited',
  'throttled',
  'missingScope',
];

interface BulkReport {
  total: number;
  updated: Plan[];
  /** Each has its `refusal`. Those that also have a `change` can be tried again. */
  failed: Plan[];
}

interface BulkState {
  progress?: {done: number; total: number; isCancelled: boolean};
  /** The last run that had failures, until it is dismissed. */
  report?: BulkReport;
  /** Sends the plans in order, after any earlier run, and toasts the result. */
  run(plans: Plan[]): Promise<BulkReport>;
  /** Lets the request under way finish, and sends no more. */
  cancel(): void;
  dismissReport(): void;
}

export const summaryOf = ({updated, total}: BulkReport): string =>
  `${updated.length} of ${total} updated`;

const isArchiving = ({change}: Plan) =>
  change && 'archived' in change && change.archived;

export const useBulk = defineAccountStore<BulkState>(account => (set, get) => {
  const inTurn = pLimit(1);
  const runs = createRuns(account);

  async function send(plans: Plan[], signal: AbortSignal): Promise<BulkReport> {
    const total = plans.length;
    const updated = plans.filter(({change, refusal}) => !change && !refusal);
    const failed = plans.filter(({change, refusal}) => !change && refusal);
    const sendable = plans.flatMap(({entry, change}) =>
      change ? [{entry, change}] : [],
    );
    const batches = chunksOf(sendable, WRITES_A_REQUEST);
    let lasting: Outcome | undefined;

    for (const [turn, batch] of batches.entries()) {
      set({
        progress: {
          done: updated.length + failed.length,
          total,
          isCancelled: signal.aborted,
        },
      });
      if (turn > 0 && !lasting) {
        await pauseBetweenWrites(signal);
      }
      if (signal.aborted) {
        break;
      }
      const outcomes = lasting
        ? []
        : await changeItems(
            account,
            batch.map(({change}) => change),
          );
      batch.forEach((plan, index) => {
        const outcome = outcomes[index] ?? lasting;
        if (outcome?.ok === false) {
          failed.push({...plan, refusal: failureLine(outcome.failure)});
        } else {
          updated.push(plan);
        }
      });
      lasting ??= outcomes.find(
        outcome => !outcome.ok && LASTING.includes(outcome.failure.kind),
      );
    }
    return {total, updated, failed};
  }

  function announce(report: BulkReport): void {
    const hasFailures = report.failed.length > 0;
    const undoing = report.updated
      .filter(isArchiving)
      .map(({entry}) => planArchiving(entry, false));
    set({progress: undefined, report: hasFailures ? report : get().report});
    toastsOf(account.app).show({
      message: summaryOf(report),
      // A bad toast stays longer than Undo may.
      tone: hasFailures && undoing.length === 0 ? 'bad' : 'plain',
      action:
        undoing.length > 0
          ? {label: 'Undo', run: () => get().run(undoing)}
          : undefined,
    });
  }

  return {
    run: plans =>
      inTurn(async () => {
        const report = await send(plans, runs.begin());
        if (!account.signal.aborted) {
          announce(report);
        }
        return report;
      }),

    cancel() {
      runs.cancel();
      set(({progress}) => ({
        progress: progress && {...progress, isCancelled: true},
      }));
    },

    dismissReport: () => set({report: undefined}),
  };
});
