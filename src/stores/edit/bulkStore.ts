import pLimit from 'p-limit';
import {without} from '../../domain/lists';
import {createRuns, defineAccountStore, type Account} from '../scope';
import {toastsOf} from '../toastStore';
import {
  prepareRun,
  summaryOf,
  type BulkIntent,
  type BulkOptions,
  type BulkReport,
  type BulkRow,
} from './bulkRun';
import {announceVerdict} from './unconfirmed';
import {undoOf} from './undo';

interface BulkState {
  progress?: {done: number; total: number; isCancelled: boolean};
  /** The last run that had failures, until it is dismissed. */
  report?: BulkReport;
  /** Sends the intents in order, after any earlier run, and toasts the result with Undo. */
  run(intents: BulkIntent[], options?: BulkOptions): Promise<BulkReport>;
  retry(report: BulkReport): Promise<BulkReport | undefined>;
  /** Lets the request under way finish, and sends no more. */
  cancel(): void;
  dismissReport(): void;
}

export const canRetry = ({result: {failure}}: BulkRow): boolean =>
  failure !== undefined && failure.kind !== 'changedSince';

/** Whether an intent that ended unconfirmed turns out to be wholly done. */
async function isConfirmedLater({intent, result: {steps}}: BulkRow) {
  const verdicts = await Promise.all(
    steps.map(ended =>
      ended.status === 'unconfirmed' ? ended.verdict : ended.status === 'done',
    ),
  );
  return (
    !intent.refusal &&
    steps.length >= intent.steps.length &&
    verdicts.every(Boolean)
  );
}

export const useBulk = defineAccountStore<BulkState>(account => (set, get) => {
  const inTurn = pLimit(1);
  const runs = createRuns(account);

  function announce(report: BulkReport, options: BulkOptions): void {
    const {detail, undoDetail = 'Undone', offersUndo = true} = options;
    const undoing = [...report.updated, ...report.failed]
      .map(({intent, result}) => ({...intent, ...undoOf(result)}))
      .filter(({steps}) => offersUndo && steps.length > 0);
    async function run() {
      const undone = await get().run(undoing, {
        detail: undoDetail,
        offersUndo: false,
      });
      undone.updated.forEach(({intent, result}) =>
        intent.afterUndo?.(account, result),
      );
      return undone;
    }
    toastsOf(account).show({
      message: summaryOf(report),
      detail: report.updated.length > 0 ? detail : undefined,
      // A bad toast stays longer than Undo may.
      tone: report.failed.length > 0 && undoing.length === 0 ? 'bad' : 'plain',
      action: undoing.length > 0 ? {label: 'Undo', run} : undefined,
      slot: options,
    });
  }

  /** Reports a run, and again each time that one of its failures turns out to be none. */
  function conclude(first: BulkReport, options: BulkOptions): void {
    let report = first;
    set({report: report.failed.length > 0 ? report : get().report});
    announce(report, options);
    options.onDone?.(report.updated.map(({intent}) => intent.id));

    first.failed.forEach(async row => {
      row.result.steps.forEach(ended =>
        announceVerdict(account, ended, {onlyIfUnsaved: true}),
      );
      if (!(await isConfirmedLater(row)) || account.signal.aborted) {
        return;
      }
      const isShown = get().report === report;
      report = {
        ...report,
        updated: [...report.updated, row],
        failed: without(report.failed, row),
      };
      if (isShown) {
        set({report: report.failed.length > 0 ? report : undefined});
      }
      toastsOf(account).show({
        message: summaryOf(report),
        detail: options.detail,
        slot: options,
      });
      options.onDone?.([row.intent.id]);
    });
  }

  return {
    run(intents, given) {
      // The copy tells this run's toast from a retry's.
      const options = {...given};
      const send = prepareRun(account, intents, options);
      return inTurn(async () => {
        const signal = runs.begin();
        const report = await send(signal, done => {
          const isCancelled = signal.aborted;
          set({progress: {done, total: intents.length, isCancelled}});
        });
        set({progress: undefined});
        if (!account.signal.aborted) {
          conclude(report, options);
        }
        return report;
      });
    },

    retry({failed, options}) {
      const intents = failed.map(({intent}) => intent);
      return options.retry
        ? options.retry(intents.map(({id}) => id))
        : get().run(intents, options);
    },

    cancel() {
      runs.cancel();
      set(({progress}) => ({
        progress: progress && {...progress, isCancelled: true},
      }));
    },

    dismissReport: () => set({report: undefined}),
  };
});

export const runBulk = (
  account: Account,
  intents: BulkIntent[],
  options?: BulkOptions,
): Promise<BulkReport> => useBulk.of(account).getState().run(intents, options);
