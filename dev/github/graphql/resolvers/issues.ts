import type * as Model from '../../world/model';
import {may} from '../access';
import type {Call, Resolvers} from '../context';
import {issueValueNode} from './fieldValues';
import {issuableFields} from './shared';

const countOpen = (issues: Model.Issue[]) =>
  issues.filter(({state}) => state === 'OPEN').length;

const mayTriage = ({repository}: Model.Issue, _: unknown, call: Call) =>
  may(call, repository, 'TRIAGE');

export const Issue: Resolvers<Model.Issue> = {
  ...issuableFields,
  // Merged pull requests appear even without the flag.
  closedByPullRequestsReferences: (
    {linkedPulls},
    {includeClosedPrs}: {includeClosedPrs: boolean},
  ) => linkedPulls.filter(({state}) => includeClosedPrs || state !== 'CLOSED'),
  duplicateOf: ({stateReason, duplicateOf}) =>
    stateReason === 'DUPLICATE' ? duplicateOf : null,
  subIssuesSummary: ({subIssues}) => {
    const total = subIssues.length;
    const completed = total - countOpen(subIssues);
    return {
      total,
      completed,
      percentCompleted: total && Math.floor((100 * completed) / total),
    };
  },
  issueDependenciesSummary: ({blockedBy, blocking}) => ({
    blockedBy: countOpen(blockedBy),
    blocking: countOpen(blocking),
    totalBlockedBy: blockedBy.length,
    totalBlocking: blocking.length,
  }),
  issueFieldValues: issue =>
    [...issue.values.keys()].map(field => issueValueNode(issue, field)),
  viewerCanSetFields: mayTriage,
  viewerCanSetMilestone: mayTriage,
  viewerCanType: mayTriage,
  viewerCanUpdateMetadata: mayTriage,
  viewerCanDelete: ({repository}, _, call) => may(call, repository, 'ADMIN'),
};

export const IssueType: Resolvers<Model.IssueType> = {
  description: () => null,
  isEnabled: () => true,
};
