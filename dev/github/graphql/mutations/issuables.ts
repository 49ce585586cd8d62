import {changeContent, recordListEvents} from '../../world/changes';
import {addIssue, close, reopen} from '../../world/issuables';
import {addItem} from '../../world/items';
import type {CloseReason, Issue, Role, Issuable} from '../../world/model';
import {applyTemplate} from '../../world/templates';
import {demand, load, may, roleToChange, roleToClose} from '../access';
import type {Call, Mutations} from '../context';
import {unknownId, unprocessable} from '../errors';
import {
  repositoryForIssues,
  validBody,
  validText,
  validTitle,
  writableProject,
  type TextInput,
} from './checks';
import {triageParts, type TriageInput} from './properties';
import {loadParent} from './subIssues';

type IssuableType = Issuable['__typename'];

type UpdateInput = TextInput & TriageInput;

function update(
  call: Call,
  issuable: Issuable,
  {title, body, ...triage}: UpdateInput,
) {
  const text = validText({title, body});
  const parts = triageParts(call, issuable.repository, triage);
  const demandFor = (changes: object, role: Role) =>
    demand(
      call,
      issuable.repository,
      Object.keys(changes).length > 0 ? role : 'READ',
    );
  demandFor(text, roleToChange(call, issuable));
  demandFor(parts, 'TRIAGE');
  const before = {...issuable};
  changeContent(call.world, issuable, {
    ...text,
    ...parts,
    ...('body' in text && {lastEditedAt: call.world.now()}),
  });
  recordListEvents(call.world, issuable, call.viewer, before);
  return issuable;
}

const loadIssuable = (call: Call, id: string) =>
  load<Issuable>(call, id, 'Issue', 'PullRequest');

const idsOf = (nodes: {id: string}[]) => nodes.map(({id}) => id);

type Combine = (held: string[], given: string[]) => string[];

const adding: Combine = (held, given) => [...held, ...given];
const removing: Combine = (held, given) =>
  held.filter(id => !given.includes(id));

const assigner =
  (combine: Combine) =>
  (input: TriageInput & {assignableId: string}, call: Call) => {
    const {assignableId, assigneeIds, ...others} = input;
    const issuable = loadIssuable(call, assignableId);
    return {
      assignable: update(call, issuable, {
        ...others,
        assigneeIds: combine(idsOf(issuable.assignees), assigneeIds ?? []),
      }),
    };
  };

const labeller =
  (combine: Combine) =>
  (input: TriageInput & {labelableId: string}, call: Call) => {
    const {labelableId, labelIds, ...others} = input;
    const issuable = loadIssuable(call, labelableId);
    return {
      labelable: update(call, issuable, {
        ...others,
        labelIds: combine(idsOf(issuable.labels), labelIds ?? []),
      }),
    };
  };

/** Closes for the reason given, or reopens. */
function setState(
  call: Call,
  id: string,
  type: IssuableType,
  reason: CloseReason | 'REOPENED',
  duplicateOf?: Issue,
) {
  const issuable = load<Issuable>(call, id, type);
  demand(call, issuable.repository, roleToClose(call, issuable));
  if (issuable.state === 'MERGED') {
    throw unprocessable(
      'The state of a merged pull request cannot be changed.',
    );
  }
  if (reason === 'REOPENED') {
    reopen(call.world, issuable, call.viewer);
  } else {
    close(call.world, issuable, {by: call.viewer, reason, duplicateOf});
  }
  return issuable;
}

export const issuableMutations: Mutations = {
  createIssue: (
    {
      issueTemplate,
      ...input
    }: UpdateInput & {
      issueTemplate?: string | null;
      repositoryId: string;
      title: string;
      projectV2Ids?: string[] | null;
      parentIssueId?: string | null;
    },
    call,
  ) => {
    const {world, viewer} = call;
    const {repositoryId, title, body, projectV2Ids, parentIssueId, ...triage} =
      input;
    const repository = repositoryForIssues(call, repositoryId);
    const parts = triageParts(call, repository, triage);
    const projects = (projectV2Ids ?? []).map(id => writableProject(call, id));
    const issue = addIssue(world, repository, {
      title: validTitle(title),
      body: validBody(body),
      author: viewer,
      parent: parentIssueId ? loadParent(call, parentIssueId) : undefined,
    });
    if (may(call, repository, 'TRIAGE')) {
      Object.assign(issue, parts);
    }
    if (issueTemplate) {
      applyTemplate(world, issue, issueTemplate);
    }
    for (const project of projects) {
      world.clock.later(world.settings.workflowDelay, () => {
        if (!issue.items.some(item => item.project === project)) {
          addItem(world, project, issue, {}, viewer);
        }
      });
    }
    return {issue};
  },

  updateIssue: ({id, ...input}: UpdateInput & {id: string}, call) => ({
    issue: update(call, load<Issuable>(call, id, 'Issue'), input),
    actor: call.viewer,
  }),

  updatePullRequest: (
    {pullRequestId, ...input}: UpdateInput & {pullRequestId: string},
    call,
  ) => ({
    pullRequest: update(
      call,
      load<Issuable>(call, pullRequestId, 'PullRequest'),
      input,
    ),
    actor: call.viewer,
  }),

  updateIssueIssueType: (
    {issueId, issueTypeId}: {issueId: string; issueTypeId?: string | null},
    call,
  ) => {
    const issue = load<Issue>(call, issueId, 'Issue');
    demand(call, issue.repository, 'TRIAGE');
    const {owner} = issue.repository;
    const types = owner.__typename === 'Organization' ? owner.issueTypes : [];
    const issueType = types.find(({id}) => id === issueTypeId) ?? null;
    if (issueTypeId && !issueType) {
      throw unknownId(issueTypeId);
    }
    changeContent(call.world, issue, {issueType});
    return {issue};
  },

  addAssigneesToAssignable: assigner(adding),
  removeAssigneesFromAssignable: assigner(removing),
  addLabelsToLabelable: labeller(adding),
  removeLabelsFromLabelable: labeller(removing),

  closeIssue: (
    input: {
      issueId: string;
      stateReason?: CloseReason | null;
      duplicateIssueId?: string | null;
    },
    call,
  ) => {
    const {issueId, stateReason, duplicateIssueId} = input;
    const original = duplicateIssueId
      ? load<Issue>(call, duplicateIssueId, 'Issue')
      : undefined;
    if (original && (stateReason !== 'DUPLICATE' || original.id === issueId)) {
      throw unprocessable(
        'The issue cannot be marked as a duplicate of that one',
      );
    }
    return {
      issue: setState(
        call,
        issueId,
        'Issue',
        stateReason ?? 'COMPLETED',
        original,
      ),
    };
  },
  reopenIssue: (input: {issueId: string}, call) => ({
    issue: setState(call, input.issueId, 'Issue', 'REOPENED'),
  }),
  closePullRequest: (input: {pullRequestId: string}, call) => ({
    pullRequest: setState(
      call,
      input.pullRequestId,
      'PullRequest',
      'COMPLETED',
    ),
  }),
  reopenPullRequest: (input: {pullRequestId: string}, call) => ({
    pullRequest: setState(call, input.pullRequestId, 'PullRequest', 'REOPENED'),
  }),
};
