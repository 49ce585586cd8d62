import type {Guarded, Role, User} from './model';
import type {World} from './world';

const RANKS: Role[] = ['NONE', 'READ', 'TRIAGE', 'WRITE', 'ADMIN'];

/** The role that was given, as opposed to what anyone has in public. */
export function grantedRole(user: User, {owner, roles}: Guarded): Role {
  const isMember =
    owner.__typename === 'Organization' && owner.members.includes(user);
  const inherited = isMember ? 'WRITE' : 'NONE';
  return roles[user.login] ?? (owner === user ? 'ADMIN' : inherited);
}

export function roleOf(user: User, place: Guarded): Role {
  const role = grantedRole(user, place);
  return role === 'NONE' && !place.isPrivate ? 'READ' : role;
}

export const hasRole = (user: User, place: Guarded, least: Role) =>
  RANKS.indexOf(roleOf(user, place)) >= RANKS.indexOf(least);

export const allUsers = (world: World) =>
  [...world.owners.values()].filter(owner => owner.__typename === 'User');

export const collaborators = (world: World, place: Guarded) =>
  allUsers(world).filter(user => grantedRole(user, place) !== 'NONE');
