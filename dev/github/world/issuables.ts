import {addLabel, addMilestone} from './accounts';
import {changeContent, recordEvent, recordListEvents} from './changes';
import * as find from './find';
import type {Ref} from './find';
import type {
  Actor,
  CloseReason,
  Content,
  Issue,
  Repository,
  Issuable,
  IssuableParts,
} from './model';
import type {World} from './world';

interface IssuableEdit {
  title?: string;
  body?: string;
  assignees?: Ref<Actor>[];
  /** Labels and milestones that the repository lacks are created. */
  labels?: string[];
  milestone?: string | null;
}

export interface IssuableSeed extends IssuableEdit {
  title: string;
  number?: number;
  /** Null is a deleted account. */
  author?: Ref<Actor> | null;
}

export interface IssueSeed extends IssuableSeed {
  state?: Issue['state'];
  stateReason?: CloseReason;
  type?: string;
  parent?: Ref<Issue>;
  blockedBy?: Ref<Issue>[];
}

function resolveEdit(
  world: World,
  repository: Repository | null,
  {title, body, assignees, labels, milestone}: IssuableEdit,
) {
  const parts: Partial<IssuableParts> = {
    ...(title !== undefined && {title}),
    ...(body !== undefined && {body}),
    ...(assignees && {assignees: assignees.map(ref => find.actor(world, ref))}),
    ...(milestone === null && {milestone}),
  };
  if (repository && labels) {
    parts.labels = labels.map(
      name =>
        repository.labels.find(label => label.name === name) ??
        addLabel(world, repository, name),
    );
  }
  if (repository && milestone) {
    parts.milestone =
      repository.milestones.find(known => known.title === milestone) ??
      addMilestone(world, repository, milestone);
  }
  return parts;
}

export const authorOf = (
  world: World,
  ref: Ref<Actor> | null = world.viewer,
) => (ref === null ? null : find.actor(world, ref));

export function issuableParts(
  world: World,
  within: Ref<Repository>,
  seed: IssuableSeed & {state?: Issuable['state']},
): IssuableParts {
  const repository = find.repository(world, within);
  return {
    repository,
    number: seed.number ?? repository.lastNumber + 1,
    title: seed.title,
    body: '',
    author: authorOf(world, seed.author),
    lastEditedAt: null,
    closedAt: (seed.state ?? 'OPEN') === 'OPEN' ? null : world.now(),
    locked: false,
    assignees: [],
    labels: [],
    milestone: null,
    entries: [],
    items: [],
    ...resolveEdit(world, repository, seed),
  };
}

export function fileIssuable(world: World, issuable: Issuable) {
  const {repository, number} = issuable;
  if (repository.issuables.has(number)) {
    throw new Error(`${find.referenceTo(issuable)} exists already.`);
  }
  repository.issuables.set(number, issuable);
  repository.lastNumber = Math.max(repository.lastNumber, number);
  world.lag.beforeIssuableChange(issuable, {isNew: true});
}

export function addIssue(
  world: World,
  within: Ref<Repository>,
  seed: IssueSeed,
) {
  const parts = issuableParts(world, within, seed);
  const {state = 'OPEN', stateReason = 'COMPLETED', type, parent} = seed;
  const issue = world.create<Issue>('Issue', {
    ...parts,
    state,
    stateReason: state === 'OPEN' ? null : stateReason,
    issueType: type
      ? find.named(
          find.organization(world, parts.repository.owner.login).issueTypes,
          type,
        )
      : null,
    parent: parent ? find.issue(world, parent) : null,
    subIssues: [],
    blockedBy: (seed.blockedBy ?? []).map(ref => find.issue(world, ref)),
    blocking: [],
    linkedPulls: [],
    values: new Map(),
  });
  issue.parent?.subIssues.push(issue);
  issue.blockedBy.forEach(blocker => blocker.blocking.push(issue));
  fileIssuable(world, issue);
  return issue;
}

/** Changes an issue, a pull request or a draft. */
export function edit(
  world: World,
  ref: Ref<Content>,
  changes: IssuableEdit,
  by: Ref<Actor> = world.viewer,
) {
  const content = typeof ref === 'string' ? find.issuable(world, ref) : ref;
  const repository =
    content.__typename === 'DraftIssue' ? null : content.repository;
  const before = {labels: [], ...content};
  changeContent(world, content, {
    ...resolveEdit(world, repository, changes),
    ...(changes.body !== undefined && {lastEditedAt: world.now()}),
  });
  if (content.__typename !== 'DraftIssue') {
    recordListEvents(world, content, find.actor(world, by), before);
  }
}

export function close(
  world: World,
  ref: Ref<Issuable>,
  {
    by = world.viewer,
    reason = 'COMPLETED',
    duplicateOf,
  }: {by?: Ref<Actor>; reason?: CloseReason; duplicateOf?: Issue} = {},
) {
  const issuable = find.issuable(world, ref);
  const wasOpen = issuable.state === 'OPEN';
  const stateReason = issuable.__typename === 'Issue' ? reason : null;
  changeContent(world, issuable, {
    state: 'CLOSED',
    closedAt: issuable.closedAt ?? world.now(),
    stateReason,
    duplicateOf,
  });
  if (wasOpen) {
    recordEvent(world, issuable, 'ClosedEvent', find.actor(world, by), {
      stateReason,
      duplicateOf: duplicateOf ?? null,
    });
    world.announce('Item closed', issuable.items);
  }
}

export function reopen(
  world: World,
  ref: Ref<Issuable>,
  by: Ref<Actor> = world.viewer,
) {
  const issuable = find.issuable(world, ref);
  if (issuable.state === 'CLOSED') {
    const stateReason = issuable.__typename === 'Issue' ? 'REOPENED' : null;
    changeContent<Issuable>(world, issuable, {
      state: 'OPEN',
      closedAt: null,
      stateReason,
    });
    recordEvent(world, issuable, 'ReopenedEvent', find.actor(world, by), {
      stateReason,
    });
  }
}

export function setParent(
  world: World,
  ref: Ref<Issue>,
  parentRef: Ref<Issue> | null,
) {
  const issue = find.issue(world, ref);
  const parent = parentRef === null ? null : find.issue(world, parentRef);
  const siblings = issue.parent?.subIssues;
  siblings?.splice(siblings.indexOf(issue), 1);
  parent?.subIssues.push(issue);
  changeContent(world, issue, {parent});
}

/** It moves no stamp on either side. */
export function setBlocker(
  world: World,
  ref: Ref<Issue>,
  blockerRef: Ref<Issue>,
  blocks = true,
) {
  const issue = find.issue(world, ref);
  const blocker = find.issue(world, blockerRef);
  const changed = (issues: Issue[], one: Issue) => [
    ...issues.filter(other => other !== one),
    ...(blocks ? [one] : []),
  ];
  issue.blockedBy = changed(issue.blockedBy, blocker);
  blocker.blocking = changed(blocker.blocking, issue);
}

export function mentionInCommit(
  world: World,
  ref: Ref<Issuable>,
  oid: string,
  by: Ref<Actor>,
) {
  const issuable = find.issuable(world, ref);
  const url = `${world.origin}/${issuable.repository.nameWithOwner}/commit/${oid}`;
  recordEvent(world, issuable, 'ReferencedEvent', find.actor(world, by), {
    commit: {oid, url},
  });
}
