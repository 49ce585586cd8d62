import type {
  Actor,
  Content,
  EventType,
  Item,
  TimelineEvent,
  Issuable,
} from './model';
import type {World} from './world';

/** Applies a change, and moves the stamps that GitHub moves for it. */
export function changeItem(world: World, item: Item, apply?: () => void) {
  world.lag.beforeItemChange(item);
  apply?.();
  item.updatedAt = Math.max(item.updatedAt, world.now());
  item.project.updatedAt = Math.max(item.project.updatedAt, world.now());
}

export function changeContent<Changed extends Content>(
  world: World,
  content: Changed,
  changes: Partial<Changed> = {},
) {
  if (content.__typename !== 'DraftIssue') {
    world.lag.beforeIssuableChange(content);
    if (changes.title && changes.title !== content.title) {
      recordEvent(world, content, 'RenamedTitleEvent', null, {
        previousTitle: content.title,
        currentTitle: changes.title,
      });
    }
  }
  Object.assign(content, changes);
  content.updatedAt = Math.max(content.updatedAt, world.now());
  content.items.forEach(item => changeItem(world, item));
}

export function recordEvent(
  world: World,
  issuable: Issuable,
  type: EventType,
  actor: Actor | null,
  details: object = {},
) {
  issuable.entries.push(
    world.create<TimelineEvent>(type, {issuable, actor, ...details}),
  );
}

/** Records how the assignees and labels differ from what they were. */
export function recordListEvents(
  world: World,
  issuable: Issuable,
  actor: Actor,
  before: Pick<Issuable, 'assignees' | 'labels'>,
) {
  const record = (
    type: EventType,
    key: string,
    all: object[],
    except: object[],
  ) =>
    all
      .filter(one => !except.includes(one))
      .forEach(one => recordEvent(world, issuable, type, actor, {[key]: one}));
  record('AssignedEvent', 'assignee', issuable.assignees, before.assignees);
  record('UnassignedEvent', 'assignee', before.assignees, issuable.assignees);
  record('LabeledEvent', 'label', issuable.labels, before.labels);
  record('UnlabeledEvent', 'label', before.labels, issuable.labels);
}
