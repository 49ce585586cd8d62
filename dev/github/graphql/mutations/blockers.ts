import {setBlocker} from '../../world/issuables';
import type {Issue} from '../../world/model';
import {demand, load} from '../access';
import type {Call, Mutations} from '../context';
import {unprocessable} from '../errors';

const MAX_LINKS = 50;

interface BlockerInput {
  issueId: string;
  blockingIssueId: string;
}

function loadPair(call: Call, {issueId, blockingIssueId}: BlockerInput) {
  const issue = load<Issue>(call, issueId, 'Issue');
  const blockingIssue = load<Issue>(call, blockingIssueId, 'Issue');
  demand(call, issue.repository, 'TRIAGE');
  return {issue, blockingIssue};
}

function objectionTo(issue: Issue, blocker: Issue) {
  if (issue === blocker) {
    return 'Target issue cannot be the same as the source issue';
  }
  if (issue.blockedBy.includes(blocker)) {
    return 'Target issue has already been taken';
  }
  if (blocker.blockedBy.includes(issue)) {
    return 'This dependency would create a cycle';
  }
  return Math.max(issue.blockedBy.length, blocker.blocking.length) >= MAX_LINKS
    ? `An issue cannot have more than ${MAX_LINKS} dependencies of one type`
    : undefined;
}

export const blockerMutations: Mutations = {
  addBlockedBy: (input: BlockerInput, call) => {
    const pair = loadPair(call, input);
    const objection = objectionTo(pair.issue, pair.blockingIssue);
    if (objection) {
      throw unprocessable(`Validation failed: ${objection}`);
    }
    setBlocker(call.world, pair.issue, pair.blockingIssue);
    return pair;
  },

  removeBlockedBy: (input: BlockerInput, call) => {
    const pair = loadPair(call, input);
    if (!pair.issue.blockedBy.includes(pair.blockingIssue)) {
      throw unprocessable('The dependency was not found');
    }
    setBlocker(call.world, pair.issue, pair.blockingIssue, false);
    return pair;
  },
};
