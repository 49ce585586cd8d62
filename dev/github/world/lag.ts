import type {Settings} from '../settings';
import type {Item, Project, Issuable} from './model';

interface ListChange {
  at: number;
  order: Item[];
  before: Item;
}

interface IssuableChange {
  at: number;
  issuable: Issuable;
  before: Issuable | null;
}

/** Remembers how things were, so that lists and search can trail writes. */
export class Lag {
  private listChanges: ListChange[] = [];
  private issuableChanges: IssuableChange[] = [];
  private readonly settings: Settings;
  private readonly now: () => number;

  constructor(settings: Settings, now: () => number) {
    this.settings = settings;
    this.now = now;
  }

  beforeItemChange(item: Item) {
    if (this.settings.listLag > 0) {
      this.listChanges.push({
        at: this.now(),
        order: [...item.project.items],
        before: {...item, values: new Map(item.values)},
      });
    }
  }

  beforeIssuableChange(issuable: Issuable, {isNew = false} = {}) {
    if (this.settings.searchLag > 0) {
      this.issuableChanges.push({
        at: this.now(),
        issuable,
        before: isNew ? null : {...issuable},
      });
    }
  }

  listedItems(project: Project) {
    const seenUntil = this.now() - this.settings.listLag;
    this.listChanges = this.listChanges.filter(({at}) => at > seenUntil);
    const unseen = this.listChanges.filter(
      ({before}) => before.project === project,
    );
    const order = unseen[0]?.order;
    const oldest = new Map(
      unseen.reverse().map(({before}) => [before.id, before]),
    );
    return order?.map(item => oldest.get(item.id) ?? item) ?? project.items;
  }

  /** What the search index holds where it is behind; null if it has no entry yet. */
  staleIssuables() {
    const seenUntil = this.now() - this.settings.searchLag;
    this.issuableChanges = this.issuableChanges.filter(
      ({at}) => at > seenUntil,
    );
    return new Map(
      this.issuableChanges
        .toReversed()
        .map(({issuable, before}) => [issuable, before]),
    );
  }

  /** Runs `action` so that lists and search show its writes at once. */
  bypass<Result>(action: () => Result) {
    const {listLag, searchLag} = this.settings;
    Object.assign(this.settings, {listLag: 0, searchLag: 0});
    try {
      return action();
    } finally {
      Object.assign(this.settings, {listLag, searchLag});
    }
  }

  catchUp() {
    this.listChanges = [];
    this.issuableChanges = [];
  }
}
