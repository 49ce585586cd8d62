import {addLabel, addMilestone} from './accounts';
import {changeContent, recordEvent} from './changes';
import * as find from './find';
import type {Ref} from './find';
import {removeItem} from './items';
import type {
  Actor,
  CloseReason,
  Content,
  Issue,
  Repository,
  Topic,
  TopicParts,
  User,
} from './model';
import type {World} from './world';

interface TopicEdit {
  title?: string;
  body?: string;
  assignees?: Ref<User>[];
  /** Labels and milestones that the repository lacks are created. */
  labels?: string[];
  milestone?: string | null;
}

export interface TopicSeed extends TopicEdit {
  title: string;
  number?: number;
  /** Null is a deleted account. */
  author?: Ref<Actor> | null;
}

export interface IssueSeed extends TopicSeed {
  state?: Issue['state'];
  stateReason?: CloseReason;
  type?: string;
  parent?: Ref<Issue>;
  blockedBy?: Ref<Issue>[];
}

function resolveEdit(
  world: World,
  repository: Repository | null,
  {title, body, assignees, labels, milestone}: TopicEdit,
) {
  const parts: Partial<TopicParts> = {
    ...(title !== undefined && {title}),
    ...(body !== undefined && {body}),
    ...(assignees && {assignees: assignees.map(ref => find.user(world, ref))}),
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

export function topicParts(
  world: World,
  within: Ref<Repository>,
  seed: TopicSeed & {state?: Topic['state']},
): TopicParts {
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

export function fileTopic(world: World, topic: Topic) {
  const {repository, number} = topic;
  if (repository.topics.has(number)) {
    throw new Error(`${find.referenceTo(topic)} exists already.`);
  }
  repository.topics.set(number, topic);
  repository.lastNumber = Math.max(repository.lastNumber, number);
  world.lag.beforeTopicChange(topic, {isNew: true});
}

export function addIssue(
  world: World,
  within: Ref<Repository>,
  seed: IssueSeed,
) {
  const parts = topicParts(world, within, seed);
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
  fileTopic(world, issue);
  return issue;
}

/** Changes an issue, a pull request or a draft. */
export function edit(world: World, ref: Ref<Content>, changes: TopicEdit) {
  const content = typeof ref === 'string' ? find.topic(world, ref) : ref;
  const repository =
    content.__typename === 'DraftIssue' ? null : content.repository;
  changeContent(world, content, {
    ...resolveEdit(world, repository, changes),
    ...(changes.body !== undefined && {lastEditedAt: world.now()}),
  });
}

export function close(
  world: World,
  ref: Ref<Topic>,
  {
    by = world.viewer,
    reason = 'COMPLETED',
  }: {by?: Ref<Actor>; reason?: CloseReason} = {},
) {
  const topic = find.topic(world, ref);
  const wasOpen = topic.state === 'OPEN';
  const stateReason = topic.__typename === 'Issue' ? reason : null;
  changeContent(world, topic, {
    state: 'CLOSED',
    closedAt: topic.closedAt ?? world.now(),
    stateReason,
  });
  if (wasOpen) {
    recordEvent(world, topic, 'ClosedEvent', find.actor(world, by), {
      stateReason,
    });
    world.announce('Item closed', topic.items);
  }
}

export function reopen(
  world: World,
  ref: Ref<Topic>,
  by: Ref<Actor> = world.viewer,
) {
  const topic = find.topic(world, ref);
  if (topic.state === 'CLOSED') {
    const stateReason = topic.__typename === 'Issue' ? 'REOPENED' : null;
    changeContent<Topic>(world, topic, {
      state: 'OPEN',
      closedAt: null,
      stateReason,
    });
    recordEvent(world, topic, 'ReopenedEvent', find.actor(world, by), {
      stateReason,
    });
  }
}

export function deleteIssue(world: World, ref: Ref<Issue>) {
  const issue = find.issue(world, ref);
  issue.items.forEach(item => removeItem(world, item));
  issue.repository.topics.delete(issue.number);
  world.nodes.delete(issue.id);
}
