import {
  batching,
  pauseBetweenWrites,
  WRITES_A_REQUEST,
} from '../../api/github/transport/batch';
import {Failure, isDisconnected} from '../../domain/failure';
import {failureLine} from '../../domain/failureText';
import {chunksOf, union} from '../../domain/lists';
import type {Account} from '../scope';
import {enqueue} from './engine';
import {runNotesOf} from './interruptedRuns';
import type {Intent, IntentResult} from './step';

/** After one of these, every later request would fail the same way. */
const isLasting = (failure?: Failure) =>
  failure &&
  (isDisconnected(failure) ||
    ['rateLimited', 'throttled', 'missingScope'].includes(failure.kind));

/** One item's share of a bulk run. */
export interface BulkIntent extends Intent {
  id: string;
  title: string;
  projectTitle: string;
  /** Why nothing can be sent for it. */
  refusal?: string;
}

export interface BulkRow {
  intent: BulkIntent;
  result: IntentResult;
  /** Why it isn't done. */
  reason?: string;
}

export interface BulkOptions {
  /** Stands beside the count, such as "Archived". */
  detail?: string;
  /** The same after Undo. Default "Undone". */
  undoDetail?: string;
  /** Default true. */
  offersUndo?: boolean;
  /** Default "3 of 5 updated". */
  summarize?(report: BulkReport): string;
  /** Gets the ids of the intents that are done: after the run, a retry, or a late confirmation. */
  onDone?(ids: string[]): void;
  /** Runs the intents with these ids again. Default: as they were. */
  retry?(ids: string[]): Promise<BulkReport | undefined>;
}

/** Intents that a cancel kept from being sent are in neither list. */
export interface BulkReport {
  total: number;
  updated: BulkRow[];
  failed: BulkRow[];
  options: BulkOptions;
}

export const summaryOf = (report: BulkReport): string =>
  report.options.summarize?.(report) ??
  `${report.updated.length} of ${report.total} updated`;

/** As many intents as fit in a request, with the steps that must share one. */
function batchSizeOf(intents: Intent[]): number {
  const widths = intents.map(it => (it.isOneRequest ? it.steps.length : 1));
  return Math.floor(WRITES_A_REQUEST / Math.max(1, ...widths)) || 1;
}

/**
 * Queues all the intents now, so that a later edit of one of their items comes
 * after them. Gives the function that sends them, a request at a time.
 */
export function prepareRun(
  account: Account,
  intents: BulkIntent[],
  options: BulkOptions,
) {
  const {note} = runNotesOf(account);
  const report: BulkReport = {
    total: intents.length,
    updated: [],
    failed: [],
    options,
  };
  const needsSending = ({steps, refusal}: BulkIntent) =>
    !refusal && steps.length > 0;
  const unfinished = new Set(intents.filter(needsSending));
  const batches = chunksOf([...unfinished], batchSizeOf(intents)).map(
    members => ({
      members,
      ...enqueue(account, members),
    }),
  );

  function record(intent: BulkIntent, result: IntentResult) {
    const {failure} = result;
    const reason = failure ? failureLine(failure) : intent.refusal;
    unfinished.delete(intent);
    report[reason ? 'failed' : 'updated'].push({intent, result, reason});
  }

  const noteProgress = (sent: BulkIntent[]) =>
    note(report, {
      projectTitles: union(intents.map(({projectTitle}) => projectTitle)),
      summary: summaryOf(report),
      detail: options.detail,
      unfinished: [...unfinished].map(intent => ({
        id: intent.id,
        title: intent.title,
        wasSent: sent.includes(intent),
      })),
    });

  intents
    .filter(intent => !needsSending(intent))
    .forEach(intent => record(intent, {steps: []}));
  noteProgress([]);

  return async function send(
    signal: AbortSignal,
    onProgress: (done: number) => void,
  ): Promise<BulkReport> {
    const github = batching(account.github);
    let lasting: Failure | undefined;

    for (const [turn, {members, run, withdraw}] of batches.entries()) {
      onProgress(report.total - unfinished.size);
      if (turn > 0 && !lasting) {
        await pauseBetweenWrites(signal);
      }
      if (lasting || signal.aborted) {
        withdraw();
        continue;
      }
      await noteProgress(members);
      const results = await run(github);
      members.forEach((intent, index) =>
        record(intent, results[index] ?? {steps: []}),
      );
      noteProgress([]);
      lasting = results.map(({failure}) => failure).find(isLasting);
    }
    if (lasting) {
      const {kind, message, facts} = lasting;
      const failure = new Failure(kind, message, {
        ...facts,
        isUnconfirmed: false,
      });
      unfinished.forEach(intent => record(intent, {steps: [], failure}));
    }
    await note(report, undefined);
    return report;
  };
}
