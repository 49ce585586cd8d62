import type {
  Actor,
  Issue,
  Item,
  Organization,
  Owner,
  Project,
  PullRequest,
  Repository,
  Issuable,
  User,
  WorldNode,
} from './model';
import type {World} from './world';

/** The thing itself, its id, or its name: `mira`, `orbit/app#412`, a title. */
export type Ref<Node> = Node | string;

export const sameName = (a: string, b: string) =>
  a.toLowerCase() === b.toLowerCase();

export const referenceTo = ({repository: home, number}: Issuable) =>
  `${home.nameWithOwner}#${number}`;

export function required<Found>(found: Found | undefined, name: string) {
  if (found === undefined) {
    throw new Error(`The GitHub stand-in has no ${name}.`);
  }
  return found;
}

export const named = <Named extends {name: string}>(
  list: Named[],
  name: string,
) =>
  required(
    list.find(entry => sameName(entry.name, name)),
    `"${name}" among ${list.map(entry => entry.name).join(', ')}`,
  );

export function isOfType<Node extends WorldNode>(
  node: WorldNode | undefined,
  types: Node['__typename'][],
): node is Node {
  return node !== undefined && types.includes(node.__typename);
}

const finder =
  <Node extends WorldNode>(
    types: Node['__typename'][],
    byName: (world: World, name: string) => WorldNode | undefined,
  ) =>
  (world: World, ref: Ref<Node>): Node => {
    if (typeof ref !== 'string') {
      return ref;
    }
    const node = world.nodes.get(ref) ?? byName(world, ref);
    return required(
      isOfType<Node>(node, types) ? node : undefined,
      `${types.join(' or ')} "${ref}"`,
    );
  };

export const ownerByLogin = (world: World, login: string) =>
  world.owners.get(login.toLowerCase());

export const repositoryByName = (world: World, name: string) =>
  world.repositories.get(name.toLowerCase());

export const allIssuables = (world: World) =>
  [...world.repositories.values()].flatMap(({issuables}) => [
    ...issuables.values(),
  ]);

function issuableByName(world: World, name: string) {
  const [, home, number] = /^(\S+\/\S+)#(\d+)$/.exec(name) ?? [];
  return home
    ? repositoryByName(world, home)?.issuables.get(Number(number))
    : allIssuables(world).find(({title}) => title === name);
}

export const user = finder<User>(['User'], ownerByLogin);
export const actor = finder<Actor>(['User', 'Bot'], ownerByLogin);
export const organization = finder<Organization>(
  ['Organization'],
  ownerByLogin,
);
export const owner = finder<Owner>(['User', 'Organization'], ownerByLogin);
export const repository = finder<Repository>(['Repository'], repositoryByName);
export const issue = finder<Issue>(['Issue'], issuableByName);
export const pull = finder<PullRequest>(['PullRequest'], issuableByName);
export const issuable = finder<Issuable>(
  ['Issue', 'PullRequest'],
  issuableByName,
);
export const project = finder<Project>(['ProjectV2'], (world, name) =>
  world.projects.find(({title}) => title === name),
);

/** A project's item, by its id or by its content's id, title or reference. */
export function item(world: World, within: Ref<Project>, name: string): Item {
  const found = project(world, within).items.find(
    ({id, content}) =>
      [id, content.id, content.title].includes(name) ||
      (content.__typename !== 'DraftIssue' && referenceTo(content) === name),
  );
  return required(found, `item "${name}"`);
}

export const field = (world: World, within: Ref<Project>, name: string) =>
  named(project(world, within).fields, name);
