import * as find from './find';
import type {Ref} from './find';
import type {
  Bot,
  Color,
  IssueType,
  Label,
  Milestone,
  Organization,
  Repository,
  Team,
  User,
} from './model';
import {digest, type World} from './world';

const ISSUE_TYPES: Record<string, Color> = {
  Task: 'YELLOW',
  Bug: 'RED',
  Feature: 'BLUE',
};

export function addUser(world: World, login: string, name?: string) {
  const user = world.create<User>('User', {login, name: name ?? null});
  world.owners.set(login.toLowerCase(), user);
  return user;
}

type OrganizationSeed = Partial<
  Pick<
    Organization,
    'name' | 'restrictedApps' | 'isOmittedWhenRestricted' | 'samlRequired'
  >
> & {members?: Ref<User>[]};

export function addOrganization(
  world: World,
  login: string,
  {members = [world.viewer], ...rest}: OrganizationSeed = {},
) {
  const organization = world.create<Organization>('Organization', {
    login,
    name: null,
    members: members.map(member => find.user(world, member)),
    teams: [],
    issueTypes: Object.entries(ISSUE_TYPES).map(([name, color]) =>
      world.create<IssueType>('IssueType', {name, color}),
    ),
    issueFields: [],
    restrictedApps: [],
    isOmittedWhenRestricted: false,
    samlRequired: false,
    ...rest,
  });
  world.owners.set(login.toLowerCase(), organization);
  return organization;
}

export function addTeam(
  world: World,
  within: Ref<Organization>,
  slug: string,
  members: Ref<User>[],
) {
  const organization = find.organization(world, within);
  const team = world.create<Team>('Team', {
    organization,
    slug,
    name: slug,
    members: members.map(member => find.user(world, member)),
  });
  organization.teams.push(team);
  return team;
}

type RepositorySeed = Partial<
  Pick<
    Repository,
    | 'description'
    | 'isPrivate'
    | 'isArchived'
    | 'hasIssuesEnabled'
    | 'isUnlisted'
    | 'roles'
    | 'files'
  >
>;

export function addRepository(
  world: World,
  nameWithOwner: string,
  seed: RepositorySeed = {},
) {
  const [login = '', name = ''] = nameWithOwner.split('/');
  const repository = world.create<Repository>('Repository', {
    owner: find.owner(world, login),
    name,
    nameWithOwner,
    description: null,
    isPrivate: true,
    isArchived: false,
    hasIssuesEnabled: true,
    isUnlisted: false,
    roles: {},
    labels: [],
    milestones: [],
    assignableBots: [],
    files: {},
    branches: [],
    issuables: new Map(),
    lastNumber: 0,
    mergeMethods: ['SQUASH', 'MERGE', 'REBASE'],
    autoMergeAllowed: false,
    deleteBranchOnMerge: false,
    ...seed,
  });
  world.repositories.set(nameWithOwner.toLowerCase(), repository);
  return repository;
}

/** A bot that the repository's issues can be assigned to: Copilot by default. */
export function addAssignableBot(
  world: World,
  within: Ref<Repository>,
  login = 'copilot-swe-agent',
) {
  const bot = world.create<Bot>('Bot', {login});
  find.repository(world, within).assignableBots.push(bot);
  return bot;
}

export function addLabel(
  world: World,
  within: Ref<Repository>,
  name: string,
  seed: Partial<Pick<Label, 'color' | 'description'>> = {},
) {
  const repository = find.repository(world, within);
  const label = world.create<Label>('Label', {
    repository,
    name,
    color: digest(name).slice(0, 6),
    description: null,
    ...seed,
  });
  repository.labels.push(label);
  return label;
}

export function addMilestone(
  world: World,
  within: Ref<Repository>,
  title: string,
  seed: {state?: Milestone['state']; dueOn?: string} = {},
) {
  const repository = find.repository(world, within);
  const milestone = world.create<Milestone>('Milestone', {
    repository,
    title,
    number: repository.milestones.length + 1,
    state: seed.state ?? 'OPEN',
    dueOn: seed.dueOn ? Date.parse(seed.dueOn) : null,
  });
  repository.milestones.push(milestone);
  return milestone;
}
