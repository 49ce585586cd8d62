import {
  updateContent,
  type ContentSnapshot,
} from '../../api/github/content/detail';
import {
  sendClosing,
  sendReopening,
  updateIssueType,
} from '../../api/github/content/properties';
import {isClosed, type Content, type Milestone} from '../../domain/content';
import type {CloseReason} from '../../domain/content/detail';
import {expectProperty} from '../../domain/edit/expectation';
import {Failure} from '../../domain/failure';
import {defineStep, nothingToSend, runStep, type StepMaker} from '../edit';
import {placeInMyWork} from '../myWork/corrections';
import {knownItemsOfContent} from '../projectItem/heldItems';
import {rereadAfterWorkflows} from '../projectItem/sync/reread';
import {findChoice} from '../repository/choices';
import {loaderOf} from '../resource';
import type {Account} from '../scope';
import {
  confirmedContentOf,
  planContentEdit,
  refreshContent,
} from './planContentEdit';
import {relations} from './relations';

interface PropertyEdit {
  content: Content;
  /** For Undo: what GitHub must still hold. */
  onlyIf?: {value?: string};
}

type ContentStep<Wanted> = StepMaker<PropertyEdit & Wanted, ContentSnapshot>;

/** The content that a step starts from. For Undo it is read afresh. */
async function currentOf(
  account: Account,
  {content, onlyIf}: PropertyEdit,
  valueOf: (content: Content) => string | undefined,
): Promise<Content> {
  if (!onlyIf) {
    return confirmedContentOf(account, content);
  }
  const fresh = (await refreshContent(account, content)).content;
  if (valueOf(fresh) !== onlyIf.value) {
    throw new Failure('changedSince');
  }
  return fresh;
}

const milestoneIdOf = ({milestone}: Content) => milestone?.id;

/** Without an id, the milestone is looked up by its title in the content's repository. */
type TitledMilestone = {title: string; id?: string};

export const milestoneStep: ContentStep<{milestone?: TitledMilestone}> =
  defineStep({
    target: ({content}) => ({id: content.id, aspect: 'milestone'}),

    expected: ({milestone}) => expectProperty('milestone', milestone?.title),

    expectContent: (content, {milestone}) => ({
      ...content,
      milestone: milestone && {id: '', ...milestone},
    }),

    async plan(account, edit) {
      const content = await currentOf(account, edit, milestoneIdOf);
      const {milestone} = content;
      const wanted = edit.milestone;
      const value =
        wanted &&
        (wanted.id ??
          (await findChoice(account, content, 'milestone', wanted.title)).id);
      return planContentEdit(account, content, {
        send: github =>
          updateContent(github, content, {milestoneId: value ?? null}),
        isApplied: found => milestoneIdOf(found) === value,
        inverse:
          milestone?.id === value
            ? undefined
            : milestoneStep({content, milestone, onlyIf: {value}}),
      });
    },
  });

/** Without an id, the type is looked up by its name. */
type NamedType = {name: string; id?: string};

export const issueTypeStep: ContentStep<{type?: NamedType}> = defineStep({
  target: ({content}) => ({id: content.id, aspect: 'issueType'}),

  expected: ({type}) => expectProperty('type', type?.name),

  expectContent: (content, {type}) => ({
    ...content,
    issueType: type?.name,
    issueTypeId: type?.id,
  }),

  async plan(account, edit) {
    const content = await currentOf(account, edit, found => found.issueType);
    const {type} = edit;
    const value = type?.name;
    const former = content.issueType ? {name: content.issueType} : undefined;
    const id = type
      ? (type.id ??
        (await findChoice(account, content, 'issueType', type.name)).id)
      : null;
    return planContentEdit(account, content, {
      send: github => updateIssueType(github, content, id),
      isApplied: ({issueType}) => issueType === value,
      inverse:
        former?.name === value
          ? undefined
          : issueTypeStep({content, type: former, onlyIf: {value}}),
    });
  },
});

export type WantedState = 'open' | CloseReason;

/** A closed pull request has no reason, and counts as completed. */
function stateOf(content: Content): WantedState {
  const {stateReason = 'completed'} = content;
  return isClosed(content) && stateReason !== 'reopened' ? stateReason : 'open';
}

/** `original` is the issue that a duplicate repeats. */
export type StateChange =
  | {state: WantedState; original?: undefined}
  | {state: 'duplicate'; original: Content};

export const stateStep: ContentStep<StateChange> = defineStep({
  target: ({content}) => ({id: content.id, aspect: 'state'}),

  expected: ({state}) =>
    expectProperty('state', state === 'open' ? state : 'closed'),

  async plan(account, edit) {
    let content = await currentOf(account, edit, stateOf);
    const state =
      content.kind === 'issue' || edit.state === 'open'
        ? edit.state
        : 'completed';
    // GitHub refuses to reopen what is open, so it is asked first.
    if (stateOf(content) === state && !edit.original) {
      const fresh = await refreshContent(account, content);
      content = fresh.content;
      if (content.state === 'merged') {
        throw new Failure('rejected', 'It has been merged meanwhile.');
      }
      if (stateOf(content) === state) {
        return nothingToSend(fresh);
      }
    }
    const {id} = content;
    return planContentEdit(account, content, {
      send: github =>
        state === 'open'
          ? sendReopening(github, content)
          : sendClosing(github, content, state, edit.original?.id),
      isApplied: found => isClosed(found) === (state !== 'open'),
      async onStored(snapshot) {
        await placeInMyWork(account, snapshot);
        // Its parent's progress and the rows that it blocked have changed with it.
        loaderOf(account, relations, id).load('changed');
        rereadAfterWorkflows(account, await knownItemsOfContent(account, id));
      },
      inverse: stateStep({
        content,
        state: stateOf(content),
        onlyIf: {value: state},
      }),
    });
  },
});

export const setMilestone = (
  account: Account,
  content: Content,
  milestone: Milestone | undefined,
) => runStep(account, milestoneStep({content, milestone}));

export const setIssueType = (
  account: Account,
  content: Content,
  type: NamedType | undefined,
) => runStep(account, issueTypeStep({content, type}));

export const closeContent = (
  account: Account,
  content: Content,
  state: CloseReason = 'completed',
) => runStep(account, stateStep({content, state}));

export const closeAsDuplicate = (
  account: Account,
  content: Content,
  original: Content,
) => runStep(account, stateStep({content, state: 'duplicate', original}));

export const reopenContent = (account: Account, content: Content) =>
  runStep(account, stateStep({content, state: 'open'}));
