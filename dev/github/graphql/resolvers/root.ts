import {ownerByLogin, repositoryByName} from '../../world/find';
import {searchRepositories, searchIssuables} from '../query/search';
import {disabledReason, canSee} from '../access';
import type {Call, Resolvers} from '../context';
import {notImplemented, unknownId} from '../errors';
import {orUnresolved} from './shared';

const MAX_RESULTS = 1000;

function nodeWithId(id: string, call: Call) {
  const node = call.world.nodes.get(id);
  return node && canSee(call, node)
    ? (disabledReason(call, node) ?? node)
    : unknownId(id);
}

export const Query: Resolvers<object> = {
  viewer: (_, __, {viewer}) => viewer,
  rateLimit: (_, __, {rateLimit}) => rateLimit,
  node: (_, {id}: {id: string}, call) => nodeWithId(id, call),
  nodes: (_, {ids}: {ids: string[]}, call) =>
    ids.map(id => nodeWithId(id, call)),
  repositoryOwner: (_, {login}: {login: string}, call) =>
    ownerByLogin(call.world, login),
  user: (_, {login}: {login: string}, call) => {
    const owner = ownerByLogin(call.world, login);
    return orUnresolved(
      owner?.__typename === 'User' && owner,
      `a User with the login of '${login}'`,
    );
  },
  organization: (_, {login}: {login: string}, call) => {
    const owner = ownerByLogin(call.world, login);
    return orUnresolved(
      owner?.__typename === 'Organization' && owner,
      `an Organization with the login of '${login}'`,
    );
  },
  repository: (_, {owner, name}: {owner: string; name: string}, call) => {
    const repository = repositoryByName(call.world, `${owner}/${name}`);
    return orUnresolved(
      repository && canSee(call, repository) && repository,
      `a Repository with the name '${owner}/${name}'`,
    );
  },
  resource: (_, {url}: {url: string}, {world}) => {
    const {origin, pathname} = new URL(url, world.origin);
    const [, name = '', number] =
      /^\/([^/]+\/[^/]+)(?:\/?$|\/(?:issues|pull)\/(\d+))/.exec(pathname) ?? [];
    const repository =
      origin === world.origin ? repositoryByName(world, name) : undefined;
    return number ? repository?.issuables.get(Number(number)) : repository;
  },
  search: (_, {query, type}: {query: string; type: string}, call) => {
    if (type === 'REPOSITORY') {
      const found = searchRepositories(call, query);
      return {
        rows: found.slice(0, MAX_RESULTS),
        repositoryCount: found.length,
        issueCount: 0,
      };
    }
    if (type !== 'ISSUE' && type !== 'ISSUE_ADVANCED') {
      throw notImplemented(`search of type ${type}`);
    }
    const found = searchIssuables(call, query, {
      advanced:
        type === 'ISSUE_ADVANCED' || call.world.settings.advancedSearchOnly,
    });
    return {
      rows: found.slice(0, MAX_RESULTS),
      repositoryCount: 0,
      issueCount: found.length,
    };
  },
};
