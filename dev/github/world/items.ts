import {changeItem} from './changes';
import * as find from './find';
import type {Ref} from './find';
import {addIssue} from './issuables';
import type {
  Actor,
  Content,
  Draft,
  Issue,
  Item,
  Project,
  Repository,
  Value,
} from './model';
import {setValue} from './values';
import type {World} from './world';

/** Values by field name, such as `{Status: 'Doing', Estimate: 3}`. */
export type ValuesSeed = Record<string, Value | undefined>;

export function addItem(
  world: World,
  within: Ref<Project>,
  ref: Ref<Content>,
  values: ValuesSeed = {},
  by: Ref<Actor> = world.viewer,
) {
  const project = find.project(world, within);
  const content = typeof ref === 'string' ? find.issuable(world, ref) : ref;
  const item = world.create<Item>('ProjectV2Item', {
    project,
    content,
    creator: find.actor(world, by),
    isArchived: false,
    contentMissing: false,
    values: new Map(),
  });
  changeItem(world, item, () => project.items.push(item));
  content.items = [...content.items, item];
  for (const [name, value] of Object.entries(values)) {
    if (value !== undefined) {
      setValue(world, item, name, value, by);
    }
  }
  world.announce('Item added to project', [item]);
  return item;
}

export function addDraft(
  world: World,
  within: Ref<Project>,
  seed: {title: string; body?: string; assignees?: string[]},
  values: ValuesSeed = {},
  by: Ref<Actor> = world.viewer,
) {
  const draft = world.create<Draft>('DraftIssue', {
    project: find.project(world, within),
    title: seed.title,
    body: seed.body ?? '',
    creator: find.actor(world, by),
    assignees: (seed.assignees ?? []).map(ref => find.user(world, ref)),
    items: [],
  });
  return addItem(world, within, draft, values, by);
}

/** The item stays, and holds a new issue in place of its draft. */
export function convertDraft(
  world: World,
  item: Item,
  repository: Ref<Repository>,
  author: Ref<Actor> = world.viewer,
) {
  const {id, title, body, assignees} = item.content;
  const issue = addIssue(world, repository, {title, body, assignees, author});
  issue.items = [item];
  changeItem(world, item, () => Object.assign(item, {content: issue}));
  world.nodes.delete(id);
  return issue;
}

export function setArchived(world: World, item: Item, isArchived = true) {
  changeItem(world, item, () => Object.assign(item, {isArchived}));
}

/** Puts an item after another, or first. Only the project's stamp moves. */
export function moveItem(world: World, item: Item, after: Item | null) {
  const {project} = item;
  if (after !== item) {
    world.lag.beforeItemChange(item);
    project.items.splice(project.items.indexOf(item), 1);
    project.items.splice(after ? project.items.indexOf(after) + 1 : 0, 0, item);
    project.updatedAt = world.now();
  }
}

export function removeItem(world: World, item: Item) {
  const {project, content} = item;
  changeItem(world, item, () => {
    project.items = project.items.filter(other => other !== item);
  });
  content.items = content.items.filter(other => other !== item);
  world.nodes.delete(item.id);
  if (content.__typename === 'DraftIssue') {
    world.nodes.delete(content.id);
  }
}

/** Its items go with it. */
export function deleteIssue(world: World, ref: Ref<Issue>) {
  const issue = find.issue(world, ref);
  issue.items.forEach(item => removeItem(world, item));
  issue.repository.issuables.delete(issue.number);
  world.nodes.delete(issue.id);
}
