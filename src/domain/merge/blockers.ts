import type {MergeMode, MergeStatus} from '.';
import type {Content} from '../content';
import type {Check} from '../review';
import {countOf} from '../text';

export interface Blocker {
  text: string;
  /** Auto-merge can wait for it to pass. */
  canWait?: boolean;
  /** It can't be resolved, or explained further, in the app. */
  needsGitHub?: boolean;
}

export interface MergeFacts {
  content: Pick<Content, 'state' | 'reviewDecision'>;
  merge: MergeStatus;
  /** Missing until they have been read. */
  checks?: Check[];
}

const namesOf = (checks: Check[], state: Check['state']) =>
  checks.filter(check => check.state === state).map(({name}) => name);

function unmetChecks({merge: {rules}, checks}: MergeFacts) {
  if (!checks) {
    return [];
  }
  const required = checks.filter(({name}) => rules.checkNames.includes(name));
  const failed = namesOf(required, 'failed');
  const awaited = [
    ...namesOf(required, 'running'),
    ...rules.checkNames.filter(name => !checks.some(it => it.name === name)),
  ];
  return [
    failed.length > 0 && `Required checks failed: ${failed.join(', ')}.`,
    awaited.length > 0 && `Waiting for required checks: ${awaited.join(', ')}.`,
  ];
}

function unmetReviews({content: {reviewDecision}, merge}: MergeFacts) {
  const {approvals, needsCodeOwners, needsResolvedThreads} = merge.rules;
  const reviews = countOf(Math.max(approvals, 1), 'approving review');
  return [
    reviewDecision === 'changes_requested' && 'A reviewer requested changes.',
    reviewDecision === 'review_required' &&
      `Needs ${reviews}${needsCodeOwners ? ', and any code owners’ approval' : ''}.`,
    needsResolvedThreads &&
      merge.unresolvedThreads > 0 &&
      `${countOf(merge.unresolvedThreads, 'thread')} must be resolved.`,
  ];
}

/** GitHub says "blocked" without a reason, and not every rule can be read. */
function guessAtBlock({changesWorkflows, rules, baseBranch}: MergeStatus) {
  if (changesWorkflows) {
    return 'GitHub blocks this here. It changes a workflow, which can need the workflow scope that Laneway doesn’t ask for.';
  }
  return rules.needsSignatures
    ? `A rule of ${baseBranch} isn’t met. It takes only signed commits.`
    : `A rule of ${baseBranch} isn’t met.`;
}

function unmetRules(facts: MergeFacts): Blocker[] {
  const known = [...unmetReviews(facts), ...unmetChecks(facts)].flatMap(text =>
    text ? {text, canWait: true} : [],
  );
  // The rule to use the queue can itself be what blocks a direct merge.
  return known.length > 0 || facts.merge.hasQueue
    ? known
    : [{text: guessAtBlock(facts.merge), canWait: true, needsGitHub: true}];
}

/** What keeps an open pull request from being merged, or queued, now. */
export function blockersOf(facts: MergeFacts): Blocker[] {
  const {state, baseBranch, rights, isStacked, hasQueue, methods} = facts.merge;
  const isDraft = facts.content.state === 'draft';
  const unmet = isDraft ? [] : unmetRules(facts);
  return [
    isDraft && {text: 'This is still a draft.'},
    state === 'conflicting' && {
      text: `Conflicts with ${baseBranch} must be resolved.`,
      needsGitHub: true,
    },
    state === 'unknown' && {text: 'GitHub is checking for conflicts.'},
    state === 'behind' &&
      !hasQueue && {
        text: `The branch must be up to date with ${baseBranch}.`,
        canWait: true,
      },
    state === 'behind' && unmet.filter(({needsGitHub}) => !needsGitHub),
    state === 'blocked' && unmet,
    isStacked && {
      text: 'This is part of a stack, which has to be merged on GitHub.',
      needsGitHub: true,
    },
    methods.length === 0 &&
      !hasQueue &&
      state !== 'conflicting' && {
        text: `No method that ${baseBranch} allows can merge this.`,
        needsGitHub: true,
      },
    !rights.merge && {text: `You may not merge into ${baseBranch}.`},
  ].flatMap<Blocker>(blocker => blocker || []);
}

/** What deserves a second thought although GitHub would merge. */
export function warningsOf({content, checks}: MergeFacts): string[] {
  const count = (state: Check['state']) => namesOf(checks ?? [], state).length;
  return [
    content.reviewDecision === 'changes_requested' &&
      'A reviewer requested changes.',
    !checks && 'The checks’ results aren’t known.',
    count('failed') > 0 && `${countOf(count('failed'), 'check')} failed.`,
    count('running') > 0 &&
      `${countOf(count('running'), 'check')} still running.`,
  ].flatMap(text => text || []);
}

/** How it can be merged as things stand, if at all. */
export function availableMode(facts: MergeFacts): MergeMode | undefined {
  const {hasQueue, rights} = facts.merge;
  const blockers = blockersOf(facts);
  if (blockers.length === 0) {
    return hasQueue ? 'queue' : 'now';
  }
  return rights.enableAutoMerge && blockers.every(({canWait}) => canWait)
    ? 'auto'
    : undefined;
}
