import type {GitHubClient} from '../../api/github/transport/client';
import type {Content} from '../../domain/content';
import type {Expectation} from '../../domain/edit/expectation';
import {toFailure, type Failure} from '../../domain/failure';
import type {ProjectItem} from '../../domain/project';
import type {Position} from '../../domain/projectItem/slots';
import type {Account} from '../scope';

/** A record, and the part of it that a step changes: a field's id, "labels", … */
export interface EditTarget {
  id: string;
  aspect: string;
  /** Other records whose queues the step also waits in, such as an item's content. */
  relatedIds?: (string | undefined)[];
  /** Names what is written, if other targets write it too, such as a project's order. */
  sharedValue?: string;
  /** The step only adds to a set, so it is not at odds with an earlier intent's additions. */
  isAddition?: boolean;
}

export const targetKey = ({id, aspect}: EditTarget) => `${id} ${aspect}`;

/** One write, worked out when its turn came. */
export interface PlannedStep<Value> {
  /** Use the given client: in a bulk run it puts several writes in one request. */
  send(github: GitHubClient): Promise<Value>;
  /** After a lost reply: what `send` would have given, or undefined if GitHub doesn't show it. */
  readBack(): Promise<Value | undefined>;
  /** `readBack` goes by a list that lags, so a miss proves nothing for some minutes. */
  readBackLags?: boolean;
  /** Puts GitHub's answer into the stores, and thereby the cache. `isLate`: the step had ended unconfirmed. */
  apply(value: Value, isLate?: boolean): unknown;
  /**
   * Steps that need this one's result. They run next, once earlier intents on their
   * records have ended. One whose target was edited after the intent began is dropped.
   */
  followUps?(value: Value): Step[];
  /** What Undo runs. It must leave alone what someone has changed since. */
  inverse?: Step;
  /** In place of `inverse`, where that depends on GitHub's answer. */
  inverseOf?(value: Value): Step | undefined;
}

export interface StepKind<Data, Value> {
  target(data: Data): EditTarget;
  /** May read GitHub. Throwing refuses the step, with nothing sent. */
  plan(
    account: Account,
    data: Data,
  ): PlannedStep<Value> | Promise<PlannedStep<Value>>;
  /** The target as it will be. Pickers and moves start from these. */
  expectItem?(item: ProjectItem, data: Data): ProjectItem;
  expectContent?(content: Content, data: Data): Content;
  expectPosition?(data: Data): Position;
  /** What the next launch checks, if the app closes before the step has a verdict. */
  expected?(data: Data): Expectation | undefined;
  /** Whether every screen shows `expectItem` before GitHub confirms. For status only. */
  isOptimistic?(account: Account, data: Data): boolean;
}

export interface Step<Value = unknown> {
  kind: StepKind<unknown, Value>;
  data: unknown;
  target: EditTarget;
}

/** What should become true. A step that isn't done stops those after it. */
export interface Intent {
  steps: Step[];
  /** For Undo: a step that fails doesn't stop the others. */
  hasIndependentSteps?: boolean;
  /** All steps are planned first, then share a request, so a lost connection can't part them. */
  isOneRequest?: boolean;
  /** Starts once its Undo has ended, and isn't waited for. */
  afterUndo?(account: Account, undone: IntentResult): void;
}

export type StepResult = {step: Step} & (
  | {status: 'done'; value: unknown; inverse?: Step}
  | {status: 'refused'; failure: Failure}
  /** `verdict` says later whether it happened: undefined if a newer edit made that moot. */
  | {
      status: 'unconfirmed';
      failure: Failure;
      verdict: Promise<boolean | undefined>;
    }
);

export interface IntentResult extends Pick<
  Intent,
  'isOneRequest' | 'afterUndo'
> {
  /** Of the steps that were tried, in order. */
  steps: StepResult[];
  /** Why the first step that isn't done is not. */
  failure?: Failure;
}

export type StepMaker<Data, Value> = (data: Data) => Step<Value>;

/** Gives the function that makes steps of a kind. A `Value` is never undefined. */
export const defineStep =
  <Data, Value>(kind: StepKind<Data, Value>): StepMaker<Data, Value> =>
  data => ({kind, data, target: kind.target(data)});

/** The plan of a step that GitHub was just seen to have already. */
export const nothingToSend = <Value>(
  value: Value,
  apply: PlannedStep<Value>['apply'] = () => {},
): PlannedStep<Value> => ({
  send: async () => value,
  readBack: async () => value,
  apply,
});

/** Catches the failure of a deletion or its read-back: what isn't found is deleted. */
export function trueIfGone(error: unknown): true {
  if (toFailure(error).kind !== 'notFound') {
    throw error;
  }
  return true;
}
