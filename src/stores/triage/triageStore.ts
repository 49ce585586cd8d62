import {createStore} from 'zustand';
import {sleep} from '../../api/sleep';
import type {Content} from '../../domain/content';
import {toFailure, type Failure} from '../../domain/failure';
import {failureLine} from '../../domain/failureText';
import {except, without} from '../../domain/lists';
import type {Project} from '../../domain/project';
import type {Candidate} from '../../domain/triage';
import {hasPicks, type Picks} from '../../domain/triage/picks';
import {runIntent, type IntentResult} from '../edit';
import {inTurn} from '../edit/queues';
import type {Account} from '../scope';
import {toastsOf} from '../toastStore';
import {stepsOf, takeBack, type Decided, type Decision} from './decisions';

export interface TriageState {
  /** The front of the queue, whatever the filter says: the one shown, then those that came back. */
  front: Content[];
  /** Oldest first. */
  history: Decided[];
  /** By content id. They outlast a failure and Undo. */
  picks: Record<string, Picks | undefined>;
  failures: Record<string, Failure | undefined>;
  /** How many decisions and undos GitHub has yet to confirm. */
  savingCount: number;
  show(content: Content): void;
  /** Clears the front of the queue when the filter changes, except for items that failed to save. */
  restart(): void;
  pick(content: Content, picks: Picks): void;
  /** Moves on at once. If GitHub refuses, the item comes back. */
  decide(
    project: Project,
    candidate: Candidate,
    decision: Decision,
  ): Promise<void>;
  undo(): Promise<void>;
}

/** The state of one triage session. */
export const createTriage = (account: Account) =>
  createStore<TriageState>((set, get) => {
    /** By content id, with those of tries that failed halfway, so that Undo takes back all. */
    const stepsTried = new Map<string, IntentResult['steps']>();

    async function inOrder({id}: Content, work: () => Promise<void>) {
      set({savingCount: get().savingCount + 1});
      // A task later, so that the next item is drawn before the project's figures are redone.
      await inTurn(account, {id: `triage ${id}`, aspect: 'triage'}, () =>
        sleep(0).then(work),
      );
      set({savingCount: get().savingCount - 1});
    }

    function bringBack(decided: Decided, failure: Failure) {
      const {content} = decided;
      const {front, history, failures} = get();
      set({
        front: [...front, ...except([content], front)],
        history: without(history, decided),
        failures: {...failures, [content.id]: failure},
      });
      toastsOf(account).show({
        message: failureLine(failure),
        detail: content.title,
        tone: 'bad',
      });
    }

    return {
      front: [],
      history: [],
      picks: {},
      failures: {},
      savingCount: 0,

      show: content =>
        set({front: [content, ...except(get().front, [content])]}),

      restart: () =>
        set({front: get().front.filter(({id}) => get().failures[id])}),

      pick: ({id}, picks) => set({picks: {...get().picks, [id]: picks}}),

      async decide(project, candidate, decision) {
        const {content} = candidate;
        const {front, history, failures} = get();
        if (history.some(other => other.content.id === content.id)) {
          return;
        }
        const decided = {
          ...candidate,
          project,
          decision,
          decidedAt: Date.now(),
        };
        set({
          front: except(front, [content]),
          history: [...history, decided],
          failures: {...failures, [content.id]: undefined},
        });
        await inOrder(content, async () => {
          const {steps: tried, failure} = await stepsOf(account, decided).then(
            steps => runIntent(account, {steps}, {isQuiet: true}),
            error => ({steps: [], failure: toFailure(error)}),
          );
          stepsTried.set(content.id, [
            ...(stepsTried.get(content.id) ?? []),
            ...tried,
          ]);
          if (
            failure &&
            failure.kind !== 'cancelled' &&
            get().history.includes(decided)
          ) {
            bringBack(decided, failure);
          }
        });
      },

      async undo() {
        const last = get().history.at(-1);
        if (last) {
          const {content} = last;
          set({history: get().history.slice(0, -1)});
          get().show(content);
          await inOrder(content, async () => {
            await takeBack(account, last, {
              steps: stepsTried.get(content.id) ?? [],
            });
            stepsTried.delete(content.id);
          });
        }
      },
    };
  });

/** What "Same as last" repeats on that content. */
export function lastPicksFor(
  {history}: TriageState,
  {repository}: Content,
): Picks | undefined {
  const last = history
    .flatMap(({content, decision}) =>
      decision.kind === 'save' && hasPicks(decision.picks)
        ? {content, ...decision.picks}
        : [],
    )
    .at(-1);
  if (!last || last.content.repository?.id === repository?.id) {
    return last;
  }
  const added = last.lists.labels.added.map(label => ({...label, id: ''}));
  return {...last, lists: {...last.lists, labels: {added, removed: []}}};
}
