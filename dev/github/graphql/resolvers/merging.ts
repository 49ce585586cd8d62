import {
  headBranchOf,
  isReady,
  mergeStateOf,
  protectionOf,
  pullsOf,
  queueOf,
} from '../../world/merging';
import type {MergeMethod, Protection, PullRequest} from '../../world/model';
import {may, roleToChange} from '../access';
import type {Resolvers} from '../context';

const classicRule = (rules: Protection, viewerCanPush: boolean) => ({
  requiredApprovingReviewCount: rules.approvals ?? null,
  requiredStatusCheckContexts: rules.checks ?? [],
  requiresCodeOwnerReviews: false,
  requiresConversationResolution: !!rules.needsResolvedThreads,
  requiresLinearHistory: !!rules.isLinear,
  requiresSignatures: false,
  viewerCanPush,
});

const rulesetRules = (rules: Protection) => [
  {
    type: 'PULL_REQUEST',
    parameters: {
      __typename: 'PullRequestParameters',
      allowedMergeMethods: rules.methods ?? null,
      requireCodeOwnerReview: false,
      requiredApprovingReviewCount: rules.approvals ?? 0,
      requiredReviewThreadResolution: !!rules.needsResolvedThreads,
    },
  },
  {
    type: 'REQUIRED_STATUS_CHECKS',
    parameters: {
      __typename: 'RequiredStatusChecksParameters',
      requiredStatusChecks: (rules.checks ?? []).map(context => ({context})),
    },
  },
  ...(rules.isLinear
    ? [{type: 'REQUIRED_LINEAR_HISTORY', parameters: null}]
    : []),
];

type MessageArgs = {mergeType?: MergeMethod};

export const mergeFields: Resolvers<PullRequest> = {
  mergeStateStatus: (pull, _, {world}) => mergeStateOf(world, pull),
  mergeable: (pull, _, {world}) => {
    if (mergeStateOf(world, pull) === 'UNKNOWN') {
      return 'UNKNOWN';
    }
    return pull.hasConflicts ? 'CONFLICTING' : 'MERGEABLE';
  },
  canBeRebased: (pull, _, {world}) =>
    !['UNKNOWN', 'DIRTY'].includes(mergeStateOf(world, pull)),
  isMergeQueueEnabled: pull => !!protectionOf(pull)?.hasQueue,
  mergeQueueEntry: pull =>
    pull.queued && {position: queueOf(pull.repository).indexOf(pull) + 1},
  autoMergeRequest: ({autoMerge}) =>
    autoMerge && {...autoMerge, enabledBy: autoMerge.by},
  stack: ({isStacked, databaseId}) =>
    isStacked ? {id: `PRS_${databaseId}`} : null,
  headRef: (pull, _, {world}) => {
    const branch = headBranchOf(world, pull);
    const oid = pull.laterHeadOid ?? pull.headRefOid;
    return (
      branch && {
        ...branch,
        target: {__typename: 'Commit', pull, oid},
        associatedPullRequests: pullsOf(pull.repository).filter(
          ({headRefName}) => headRefName === branch.name,
        ),
      }
    );
  },
  baseRef: (pull, _, call) => {
    const rules = protectionOf(pull);
    const mayPush = may(call, pull.repository, 'WRITE');
    return {
      name: pull.baseRefName,
      refUpdateRule:
        rules && !rules.isRuleset ? classicRule(rules, mayPush) : null,
      rules: rules?.isRuleset ? rulesetRules(rules) : [],
    };
  },
  viewerMergeHeadlineText: (pull, {mergeType}: MessageArgs) =>
    mergeType === 'SQUASH'
      ? `${pull.title} (#${pull.number})`
      : `Merge pull request #${pull.number} from ${pull.repository.owner.login}/${pull.headRefName}`,
  viewerMergeBodyText: ({title, body}, {mergeType}: MessageArgs) =>
    mergeType === 'SQUASH' ? body : title,
  viewerCanUpdateBranch: ({state, isBehind, repository}, _, call) =>
    state === 'OPEN' && !!isBehind && may(call, repository, 'WRITE'),
  viewerCanEnableAutoMerge: (pull, _, call) =>
    pull.repository.autoMergeAllowed &&
    pull.state === 'OPEN' &&
    !pull.isDraft &&
    !pull.autoMerge &&
    !isReady(call.world, pull) &&
    may(call, pull.repository, 'WRITE'),
  viewerCanDisableAutoMerge: (pull, _, call) =>
    !!pull.autoMerge && may(call, pull.repository, roleToChange(call, pull)),
  viewerCanDeleteHeadRef: (pull, _, call) =>
    pull.state !== 'OPEN' &&
    !!headBranchOf(call.world, pull) &&
    may(call, pull.repository, 'WRITE'),
};
