import {hash} from 'node:crypto';
import type {Settings} from '../settings';
import {Clock} from './clock';
import {Lag} from './lag';
import type {
  Bot,
  Entity,
  Item,
  Owner,
  Project,
  Repository,
  User,
  WorkflowName,
  WorldNode,
} from './model';

const ID_PREFIXES: Record<string, string> = {
  ProjectV2: 'PVT',
  ProjectV2Item: 'PVTI',
  ProjectV2Field: 'PVTF',
  ProjectV2SingleSelectField: 'PVTSSF',
  ProjectV2MultiSelectField: 'PVTMSF',
  ProjectV2IterationField: 'PVTIF',
  ProjectV2View: 'PVTV',
  ProjectV2StatusUpdate: 'PVTSU',
};

export const digest = (text: string) => hash('sha1', text);

/** Everything that exists on one GitHub host. Ids repeat from run to run. */
export class World {
  origin = '';
  readonly settings: Settings;
  readonly nodes = new Map<string, WorldNode>();
  readonly owners = new Map<string, Owner>();
  readonly repositories = new Map<string, Repository>();
  readonly projects: Project[] = [];
  readonly clock: Clock;
  readonly lag: Lag;
  /** Who signs in, and who acts, unless someone else is named. */
  readonly viewer: User;
  readonly workflowBot: Bot;
  /** Hears of everything that can set off a built-in workflow. */
  announce: (trigger: WorkflowName, items: Item[]) => void = () => {};
  private serial = 1000;

  constructor(settings: Settings) {
    this.settings = settings;
    this.clock = new Clock(settings);
    this.lag = new Lag(settings, () => this.now());
    this.viewer = this.create<User>('User', {
      login: 'mira',
      name: 'Mira Okafor',
    });
    this.owners.set(this.viewer.login, this.viewer);
    this.workflowBot = this.create<Bot>('Bot', {
      login: 'github-project-automation',
    });
  }

  now() {
    return this.clock.now();
  }

  create<Node extends WorldNode>(
    type: Node['__typename'],
    parts: Omit<Node, keyof Entity<string>>,
  ) {
    const databaseId = ++this.serial;
    const prefix = ID_PREFIXES[type] ?? type.replace(/[a-z]/g, '');
    const now = this.now();
    const node = {
      __typename: type,
      id: `${prefix}_kwDO${digest(String(databaseId)).slice(0, 14)}`,
      databaseId,
      createdAt: now,
      updatedAt: now,
      ...parts,
    } as Node;
    this.nodes.set(node.id, node);
    return node;
  }

  /** An id in the form that options and iterations have. */
  shortId() {
    return digest(String(++this.serial)).slice(0, 8);
  }
}
