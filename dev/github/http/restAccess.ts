import type {Context} from 'hono';
import {canSee, disabledReason} from '../graphql/access';
import type {Caller} from '../graphql/context';
import type {HostEnv} from '../host';
import {repositoryByName} from '../world/find';
import type {Repository} from '../world/model';
import type {World} from '../world/world';
import {notFound, restError} from './replies';

export type RepositoryHandler = (
  c: Context<HostEnv>,
  repository: Repository,
) => Response;

export function callerOf(world: World, c: Context<HostEnv>): Caller {
  const token = c.get('token');
  return {world, token, viewer: token.user};
}

/** Answers a route under /repos/:owner/:name, if the caller may read that repository. */
export const inRepository =
  (world: World, answer: RepositoryHandler) => (c: Context<HostEnv>) => {
    const {owner, name} = c.req.param();
    const caller = callerOf(world, c);
    const repository = repositoryByName(world, `${owner}/${name}`);
    if (!repository || !canSee(caller, repository)) {
      return notFound();
    }
    const refusal = disabledReason(caller, repository);
    if (refusal) {
      return restError(
        403,
        refusal.message,
        refusal.extensions.saml_failure
          ? {'x-github-sso': `required; url=${world.origin}/orgs/${owner}/sso`}
          : {},
      );
    }
    return answer(c, repository);
  };
