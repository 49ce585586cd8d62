import {setParent} from '../../world/issuables';
import type {Issue} from '../../world/model';
import {demand, load} from '../access';
import type {Call, Mutations} from '../context';
import {unprocessable} from '../errors';
import {refuseOthers} from './checks';

const MAX_SUB_ISSUES = 100;
const MAX_LEVELS = 8;

interface SubIssueInput {
  issueId: string;
  subIssueId: string;
}

const withAncestors = (issue: Issue): Issue[] => [
  issue,
  ...(issue.parent ? withAncestors(issue.parent) : []),
];

const levelsOf = ({subIssues}: Issue): number =>
  1 + Math.max(0, ...subIssues.map(levelsOf));

function loadPair(call: Call, {issueId, subIssueId, ...others}: SubIssueInput) {
  refuseOthers(others);
  const issue = load<Issue>(call, issueId, 'Issue');
  const subIssue = load<Issue>(call, subIssueId, 'Issue');
  demand(call, issue.repository, 'TRIAGE');
  return {issue, subIssue};
}

function objectionTo(issue: Issue, subIssue: Issue, replacesParent: boolean) {
  if (issue === subIssue) {
    return 'Sub issue cannot be the same as the parent issue';
  }
  if (subIssue.parent === issue) {
    return 'Issue may not contain duplicate sub-issues';
  }
  if (subIssue.parent && !replacesParent) {
    return 'Sub issue may only have one parent';
  }
  if (withAncestors(issue).includes(subIssue)) {
    return 'Sub issue may not create a circular dependency';
  }
  return limitPassedBy(issue, levelsOf(subIssue));
}

function limitPassedBy(issue: Issue, addedLevels: number) {
  if (issue.subIssues.length >= MAX_SUB_ISSUES) {
    return `Parent cannot have more than ${MAX_SUB_ISSUES} sub-issues`;
  }
  return withAncestors(issue).length + addedLevels > MAX_LEVELS
    ? `You can’t add more than ${MAX_LEVELS - 1} layers of sub-issues`
    : undefined;
}

/** The parent that a new issue names. */
export function loadParent(call: Call, id: string) {
  const parent = load<Issue>(call, id, 'Issue');
  demand(call, parent.repository, 'TRIAGE');
  const objection = limitPassedBy(parent, 1);
  if (objection) {
    throw unprocessable(objection);
  }
  return parent;
}

export const subIssueMutations: Mutations = {
  addSubIssue: (
    {replaceParent, ...input}: SubIssueInput & {replaceParent?: boolean | null},
    call,
  ) => {
    const {issue, subIssue} = loadPair(call, input);
    const objection = objectionTo(issue, subIssue, Boolean(replaceParent));
    if (objection) {
      throw unprocessable(
        `Failed to add sub-issue #${subIssue.number} to parent #${issue.number}. ${objection}`,
      );
    }
    setParent(call.world, subIssue, issue);
    return {issue, subIssue};
  },

  reprioritizeSubIssue: (
    {
      afterId,
      beforeId,
      ...input
    }: SubIssueInput & {afterId?: string | null; beforeId?: string | null},
    call,
  ) => {
    const {issue, subIssue} = loadPair(call, input);
    const others = issue.subIssues.filter(other => other !== subIssue);
    const index = others.findIndex(({id}) => id === (afterId ?? beforeId));
    if (subIssue.parent !== issue || index < 0 || (afterId && beforeId)) {
      throw unprocessable(
        'A sub-issue must be placed after or before one of its siblings',
      );
    }
    others.splice(afterId ? index + 1 : index, 0, subIssue);
    issue.subIssues = others;
    return {issue};
  },

  removeSubIssue: (input: SubIssueInput, call) => {
    const {issue, subIssue} = loadPair(call, input);
    if (subIssue.parent !== issue) {
      throw unprocessable(
        `Issue #${subIssue.number} is not a sub-issue of #${issue.number}`,
      );
    }
    setParent(call.world, subIssue, null);
    return {issue, subIssue};
  },
};
